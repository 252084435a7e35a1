import { screen } from '@testing-library/react-native';

import { finishBake, startBake } from '@/commands/bakes';
import { seedRecipe } from '@test/factories';
import { fillField, pressButton, renderApp, selectOption } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

let services;
let pizzaId;

beforeEach(async () => {
  services = createTestServices();
  await seedRecipe(services, { name: 'Pâte brisée', category: 'pastry' });
  pizzaId = await seedRecipe(services, { name: 'Margherita', category: 'pizza' });
});

function getListedNames() {
  return screen.queryAllByText(/^(Pâte brisée|Margherita)$/).map((text) => text.props.children);
}

it('searches without regard to case or accents', async () => {
  await renderApp({ services });
  await fillField('Search recipes', 'PATE');
  expect(getListedNames()).toEqual(['Pâte brisée']);
});

it('treats SQL wildcards in the search as text', async () => {
  await renderApp({ services });
  await fillField('Search recipes', '%');
  expect(screen.getByText('No recipes match')).toBeOnTheScreen();
});

it('filters by category', async () => {
  await renderApp({ services });
  await selectOption('Pizza');
  expect(getListedNames()).toEqual(['Margherita']);
});

it('clears the filter from the no-match state', async () => {
  await renderApp({ services });
  await selectOption('Sourdough');
  await pressButton('Show all recipes');
  expect(getListedNames()).toHaveLength(2);
});

it('shows the average of the rated bakes and the last baking day', async () => {
  for (const rating of [5, 4, undefined]) {
    await finishBake(services, (await startBake(services, pizzaId)).bakeId, { rating });
  }
  await renderApp({ services });
  expect(screen.getByRole('button', { name: 'Margherita' })).toHaveTextContent(/4\.5Baked today/);
});

it('labels the average rating for screen readers', async () => {
  await finishBake(services, (await startBake(services, pizzaId)).bakeId, { rating: 4 });
  await renderApp({ services });
  expect(screen.getByLabelText('4.0 stars on average')).toBeOnTheScreen();
});
