import { screen } from '@testing-library/react-native';

import { buildIngredient, seedRecipe } from '@test/factories';
import { fillField, pressButton, renderApp, selectOption } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

async function openRecipeDetail(overrides) {
  const services = createTestServices();
  await seedRecipe(services, overrides);
  await renderApp({ services });
  await pressButton(/White loaf/);
}

it('check 1: shows the empty state and a create button on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create a recipe' })).toBeOnTheScreen();
});

it("check 2: shows baker's percentages and hydration on Recipe Detail", async () => {
  await openRecipeDetail();

  expect(screen.getByLabelText('Water, 70%, 700 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Salt, 2%, 20 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hydration: 70%')).toBeOnTheScreen();
});

it('check 3: counts the starter in the hydration', async () => {
  await openRecipeDetail({
    ingredients: [
      buildIngredient('Flour', 900, 'flour'),
      buildIngredient('Water', 600, 'water'),
      buildIngredient('Starter', 200, 'starter', { hydrationPct: 100 }),
    ],
  });

  expect(screen.getByLabelText('Hydration: 70%')).toBeOnTheScreen();
});

it('check 4: scales to a target weight', async () => {
  await openRecipeDetail();

  await pressButton('Scale');
  await selectOption('Total');
  await fillField('Total dough weight', '3440');

  expect(screen.getByLabelText('Flour, 2,000 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Water, 1,400 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Salt, 40 g')).toBeOnTheScreen();
});
