import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/commands/settings';
import { listRecipes } from '@/db/repositories/recipes';
import { buildIngredient, buildStage, seedRecipe } from '@test/factories';
import { fillField, pressButton, pressControl, renderApp, selectOption } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function saveAndReadRecipe() {
  await pressButton('Save');
  const [recipe] = await services.database.read(listRecipes);
  return recipe;
}

async function openEditor(overrides) {
  await renderApp({ services, url: `/recipes/${await seedRecipe(services, overrides)}/edit` });
}

async function addIngredient(name) {
  await pressButton('Add ingredient');
  await fillField('Ingredient 4 name', name);
}

describe('a new recipe', () => {
  beforeEach(() => renderApp({ services, url: '/recipes/new' }));

  it('gives the main flour the remainder in percent entry', async () => {
    await fillField('Name', 'Country loaf');
    await selectOption('%');
    await fillField('Water percent', '65');
    await fillField('Salt percent', '2');
    await addIngredient('Starter');
    await fillField('Starter percent', '20');
    expect((await saveAndReadRecipe()).ingredients.map((row) => row.grams)).toEqual([
      900, 650, 20, 200,
    ]);
  });

  it('shows the hydration while the baker types', async () => {
    await fillField('Bread flour weight', '1,000');
    await fillField('Water weight', '722,5');
    expect(screen.getByLabelText('Hydration: 72.3%')).toBeOnTheScreen();
  });

  it('closes without a question while it is untouched', async () => {
    await pressButton('Close');
    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  });

  it('asks before discarding what was typed', async () => {
    await fillField('Name', 'Draft');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Draft');
  });
});

describe('ingredients', () => {
  beforeEach(() => openEditor());

  it('takes the role and water content of a completed name from the catalog', async () => {
    await addIngredient('mil');
    await pressButton('Whole milk');
    await fillField('Whole milk weight', '100');
    expect((await saveAndReadRecipe()).ingredients[3]).toMatchObject({
      role: 'other',
      waterContentPct: 88,
    });
  });

  it('keeps a role that the baker chose when the row is renamed', async () => {
    await pressButton(/^Salt details/);
    await selectOption('Flour');
    await fillField('Ingredient 3 name', 'Honey');
    expect((await saveAndReadRecipe()).ingredients[2].role).toBe('flour');
  });

  it('leaves a topping out of the dough weight', async () => {
    await pressButton(/^Salt details/);
    await pressControl('switch', 'Topping or filling');
    expect(screen.getByLabelText('Dough: 1,700 g')).toBeOnTheScreen();
  });

  it('opens the details of a row from its menu', async () => {
    await pressButton('Options for Water');
    await pressButton('Show details');
    expect(screen.getByText('Counts as')).toBeOnTheScreen();
  });

  it('reorders a row', async () => {
    await pressButton('Options for Salt');
    await pressButton('Move up');
    expect((await saveAndReadRecipe()).ingredients.map((row) => row.name)).toEqual([
      'Flour',
      'Salt',
      'Water',
    ]);
  });

  it('restores a removed row with Undo', async () => {
    await pressButton('Options for Water');
    await pressButton('Remove');
    await pressButton('Undo');
    expect((await saveAndReadRecipe()).ingredients.map((row) => row.grams)).toEqual([
      1000, 700, 20,
    ]);
  });

  it('withdraws Undo when the editor closes', async () => {
    await pressButton('Options for Water');
    await pressButton('Remove');
    await pressButton('Save');
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('shows a toast for an invalid row until it changes', async () => {
    await fillField('Water weight', '');
    await pressButton('Save');
    expect(screen.getByText(/marked in red/)).toBeOnTheScreen();
    await fillField('Water weight', '700');
    expect(screen.queryByText(/marked in red/)).not.toBeOnTheScreen();
  });

  it('drops a row that was left blank', async () => {
    await pressButton('Add ingredient');
    await pressButton('Save');
    expect(screen.queryByLabelText('Ingredient 4 name')).not.toBeOnTheScreen();
  });

  it('shows the allowed range and keeps an invalid weight', async () => {
    await fillField('Water weight', '1.2.3');
    await pressButton('Save');
    expect(screen.getByText('Enter 0.001 to 1,000,000 g')).toBeOnTheScreen();
    expect(screen.getByLabelText('Water weight')).toHaveDisplayValue('1.2.3');
  });

  it('refuses percentages that leave no main flour', async () => {
    await selectOption('%');
    await addIngredient('Rye flour');
    await fillField('Rye flour percent', '100');
    await pressButton('Save');
    expect(screen.getByText(/already make up all the flour/)).toBeOnTheScreen();
  });
});

describe('stages', () => {
  it('assigns the rows to the stages of a template by role', async () => {
    await openEditor({ category: 'sourdough' });
    await pressButton('Use the sourdough stages');
    expect((await saveAndReadRecipe()).ingredients.map((row) => row.stageId)).toEqual([
      'autolyse',
      'autolyse',
      'mix',
    ]);
  });

  it('combines hours and minutes', async () => {
    await openEditor();
    await pressButton('Add stage');
    await fillField('Title', 'Rest');
    await fillField('Hours', '1,5');
    await fillField('Minutes', '10');
    expect((await saveAndReadRecipe()).stages).toMatchObject([{ title: 'Rest', durationMin: 100 }]);
  });

  it('removes a stage', async () => {
    await openEditor({ stages: [buildStage('Rest', 30), buildStage('Proof', 60)] });
    await pressButton('Options for Rest');
    await pressButton('Remove');
    expect((await saveAndReadRecipe()).stages).toMatchObject([{ title: 'Proof', durationMin: 60 }]);
  });

  it.each([
    ['Hours', '72', 'A stage can last up to 3 days'],
    ['Remind every', '30', 'Make this shorter than the stage'],
  ])('refuses %s = %s in a 30-minute stage', async (label, text, expectedError) => {
    await openEditor({ stages: [buildStage('Rest', 30)] });
    await pressButton('Rest');
    await fillField(label, text);
    await pressButton('Save');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});

it('saves untouched fields unchanged in other units and after switching entry mode', async () => {
  const content = {
    doughTempC: 24.33,
    ingredients: [
      buildIngredient('Flour', 333, 'flour'),
      buildIngredient('Levain', 77.7, 'starter', { hydrationPct: 60 }),
    ],
    stages: [
      buildStage('Bake', 95, { instructions: 'Bake at {tempC:230}.', lessonId: 'poke-test' }),
    ],
  };
  await updateSettings(services, { weightUnit: 'oz', tempUnit: 'F' });
  await openEditor(content);
  await selectOption('%');
  await fillField('Name', 'Renamed');
  expect(await saveAndReadRecipe()).toMatchObject({ ...content, name: 'Renamed' });
});

it('keeps the form when saving fails', async () => {
  await openEditor();
  await fillField('Name', 'Renamed');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(services.database, 'write').mockRejectedValue(new Error('Disk full'));
  await pressButton('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
});
