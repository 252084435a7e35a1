import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { startBake } from '@/commands/bakes';
import { saveNote } from '@/commands/notes';
import { listRecipes } from '@/db/repositories/recipes';
import { buildIngredient, buildStage, seedRecipe } from '@test/factories';
import { fillField, pressButton, renderApp, selectOption } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
});

function openRecipe(recipeId) {
  return renderApp({ services, url: `/recipes/${recipeId}` });
}

describe('the formula', () => {
  const flour = buildIngredient('Flour', 1000, 'flour');

  it.each([
    ['Add flour to calculate', [buildIngredient('Water', 700, 'water')]],
    [
      'Water on added flour only: 75%',
      [flour, buildIngredient('Water', 750, 'water'), buildIngredient('Leaven', 200, 'starter')],
    ],
    [
      'Hydration counting milk, eggs and the like: 44%',
      [flour, buildIngredient('Milk', 500, 'other', { waterContentPct: 88 })],
    ],
  ])('shows "%s"', async (expectedText, ingredients) => {
    await openRecipe(await seedRecipe(services, { ingredients }));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('gives a preferment its own subtotal', async () => {
    const ingredients = [
      { ...flour, stageId: 'poolish' },
      buildIngredient('Water', 1000, 'water', { stageId: 'poolish' }),
      buildIngredient('Rye', 1000, 'flour'),
    ];
    await openRecipe(
      await seedRecipe(services, {
        ingredients,
        stages: [buildStage('Poolish', 720, { kind: 'preferment' })],
      }),
    );
    expect(screen.getByLabelText('Subtotal, 100%, 2,000 g')).toBeOnTheScreen();
  });
});

describe('scaling', () => {
  beforeEach(async () => {
    await openRecipe(await seedRecipe(services));
    await pressButton('Scale');
  });

  it('starts a bake with the scaled weights', async () => {
    await pressButton('Apply to this bake only');
    await pressButton('Start bake');
    expect(screen.getByRole('checkbox', { name: 'Flour, 2,000 g' })).toBeOnTheScreen();
  });

  it('saves pieces with a loss as a new recipe', async () => {
    await selectOption('Pieces');
    await fillField('Pieces', '24');
    await fillField('Each', '900');
    await fillField('Loss', '2');
    await pressButton('Apply as a new recipe');
    expect(screen.getByLabelText('Dough: 22,032 g')).toBeOnTheScreen();
    expect(await services.database.read(listRecipes)).toHaveLength(2);
  });

  it('scales to the amount of one ingredient', async () => {
    await selectOption('I have');
    await selectOption('Water');
    await fillField('Amount on hand', '350');
    expect(screen.getByLabelText('Flour, 500 g')).toBeOnTheScreen();
  });

  it('refuses a multiplier outside its range', async () => {
    await fillField('Multiplier', '101');
    expect(screen.getByText('Enter 0.1 to 100')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply to this bake only' })).toBeDisabled();
  });

  it('refuses more than 1,000 kg of dough', async () => {
    await selectOption('Pieces');
    await fillField('Pieces', '2000');
    await fillField('Each', '900');
    expect(screen.getByText('A batch can weigh up to 1,000,000 g')).toBeOnTheScreen();
  });
});

describe('notes', () => {
  beforeEach(async () => {
    const recipeId = await seedRecipe(services);
    await saveNote(services, { recipeId, text: 'More steam' });
    await openRecipe(recipeId);
  });

  it('adds a note with its temperature', async () => {
    await pressButton('Add note');
    await fillField('Note', 'Cold day');
    await fillField('Kitchen temperature', '18,5');
    await pressButton('Save note');
    expect(screen.getByRole('button', { name: 'Cold day' })).toHaveTextContent(/18\.5 °C kitchen/);
  });

  it('announces the error of a refused save', async () => {
    await pressButton('Add note');
    await pressButton('Save note');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Check the field marked in red. Write a few words first',
    );
  });

  it('edits a note', async () => {
    await pressButton('More steam');
    await fillField('Note', 'Less steam');
    await pressButton('Save note');
    expect(screen.getByText(/steam/)).toHaveTextContent('Less steam');
  });

  it('restores a deleted note with Undo', async () => {
    await pressButton('More steam');
    await pressButton('Delete');
    expect(screen.queryByText('More steam')).not.toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByText('More steam')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  beforeEach(async () => {
    const recipeId = await seedRecipe(services);
    await startBake(services, recipeId);
    await openRecipe(recipeId);
    await pressButton('More options');
  });

  it('opens a duplicate', async () => {
    await pressButton('Duplicate');
    expect(screen.getByText('White loaf (copy)')).toBeOnTheScreen();
  });

  it('says what deleting does to the history and to a running bake', async () => {
    await pressButton('Delete recipe');
    expect(screen.getByText(/bake history\. The bake in progress keeps running/)).toBeOnTheScreen();
  });

  it('deletes the recipe after confirmation', async () => {
    await pressButton('Delete recipe');
    await pressButton('Delete');
    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  });
});

it('offers a way back from a link to a deleted recipe', async () => {
  await openRecipe('deleted');
  await pressButton('Go back');
  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
});
