import { screen } from '@testing-library/react-native';

import { listRecipes } from '@/db/repositories/recipes';
import { buildIngredient, buildRecipe, buildStage, seedRecipe } from '@test/factories';
import { closeApp, fillField, pressButton, renderApp, selectOption } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

const TOPPING = buildIngredient('Sesame', 30, 'other', {
  isExcludedFromDough: true,
  stageId: 'shape',
});
const STAGES = [buildStage('Knead', 10), buildStage('Shape', 5)];

let services;
let recipeId;

beforeEach(async () => {
  services = createTestServices();
  recipeId = await seedRecipe(services, {
    ingredients: [...buildRecipe().ingredients, TOPPING],
    stages: STAGES,
  });
});

function openCalculator(path) {
  return renderApp({ services, url: `/calculators/${path}` });
}

async function previewSave(target) {
  await pressButton('Save to recipe');
  await pressButton(target);
}

async function openRecipeDetail() {
  closeApp();
  await renderApp({ services, url: `/recipes/${recipeId}` });
}

describe("baker's percentage", () => {
  beforeEach(() => openCalculator('bakers-percent'));

  it('creates a recipe', async () => {
    await previewSave(/^New recipe/);
    await fillField('Name', 'Sunday loaf');
    await pressButton('Create recipe');
    expect(screen.getByRole('heading', { name: 'Sunday loaf' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Water, 60%, 600 g')).toBeOnTheScreen();
  });

  it('deletes the new recipe and returns to the calculator on Undo', async () => {
    await previewSave(/^New recipe/);
    await pressButton('Create recipe');
    await pressButton('Undo');
    expect(await services.database.read(listRecipes)).toHaveLength(1);
    expect(screen.getByLabelText('Water weight')).toBeOnTheScreen();
  });

  it('removes a row that an earlier update added', async () => {
    await pressButton('Load a recipe');
    await pressButton(/^White loaf/);
    await pressButton('Add ingredient');
    await fillField('Ingredient 4 name', 'Honey');
    await fillField('Honey weight', '30');
    await previewSave(/^Update the loaded recipe/);
    await pressButton('Update recipe');
    await pressButton('Back');

    await pressButton('Honey details');
    await pressButton('Remove');
    await previewSave(/^Update the loaded recipe/);
    expect(screen.getByLabelText('Honey, 0 g, Removed')).toBeOnTheScreen();
  });

  it('updates only the edited row of the loaded recipe', async () => {
    await pressButton('Load a recipe');
    await pressButton(/^White loaf/);
    await fillField('Water weight', '780');
    await previewSave(/^Update the loaded recipe/);
    await pressButton('Update recipe');
    expect(screen.getByLabelText('Water, 78%, 780 g')).toBeOnTheScreen();
    expect(await services.database.read(listRecipes)).toMatchObject([
      { ingredients: [{ grams: 1000 }, { grams: 780 }, { grams: 20 }, TOPPING], stages: STAGES },
    ]);
  });
});

describe('hydration', () => {
  beforeEach(async () => {
    await openCalculator('hydration');
    await selectOption('75%');
  });

  it('creates a recipe at the target', async () => {
    await previewSave(/^New recipe/);
    await pressButton('Create recipe');
    expect(screen.getByLabelText('Hydration: 75%')).toBeOnTheScreen();
  });

  it("adjusts a recipe's water until Undo", async () => {
    await previewSave(/^White loaf/);
    await pressButton('Update recipe');
    expect(screen.getByLabelText('Water, 75%, 750 g')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByLabelText('Water, 70%, 700 g')).toBeOnTheScreen();
  });
});

describe('temperatures', () => {
  it.each([
    ['water-temperature', /^Use water at 33 °C for a dough at 25 °C/],
    ['dough-temperature', /^Water at 30 °C gives a dough at 24 °C/],
  ])('%s saves a note', async (path, expectedText) => {
    await openCalculator(path);
    await previewSave(/^White loaf/);
    await pressButton('Save note');
    await openRecipeDetail();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('deletes the note on Undo', async () => {
    await openCalculator('water-temperature');
    await previewSave(/^White loaf/);
    await pressButton('Save note');
    await pressButton('Undo');
    await openRecipeDetail();
    expect(screen.queryByText(/^Use water at/)).not.toBeOnTheScreen();
  });
});

test('preferment adds a stage without changing the totals', async () => {
  await openCalculator('preferment');
  await selectOption('Biga');
  await previewSave(/^White loaf/);
  await pressButton('Update recipe');
  for (const label of [
    'Flour, 40%, 400 g',
    'Water, 20%, 200 g',
    'Hydration: 70%',
    'Dough: 1,720 g',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

describe('unit conversion', () => {
  beforeEach(() => openCalculator('conversion'));

  it('adds the ingredient', async () => {
    await pressButton('Ingredient: Bread flour');
    await pressButton('Honey');
    await selectOption('tbsp');
    await previewSave(/^White loaf/);
    await pressButton('Update recipe');
    expect(screen.getByLabelText('Honey, 2.1%, 21 g')).toBeOnTheScreen();
  });

  it('saves a note instead of the ingredient', async () => {
    await selectOption('Yeast');
    await pressButton('Save to recipe');
    await selectOption('A note');
    await pressButton(/^White loaf/);
    await pressButton('Save note');
    await openRecipeDetail();
    expect(screen.getByText('21 g fresh yeast = 6.93 g instant yeast')).toBeOnTheScreen();
  });

  it('refuses a weight that a recipe cannot store', async () => {
    await fillField('Amount', '9000');
    await previewSave(/^White loaf/);
    expect(screen.getByText(/too much or too many ingredients/)).toBeOnTheScreen();
  });
});
