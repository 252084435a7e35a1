import { screen } from '@testing-library/react-native';

import { deleteRecipe, updateRecipe } from '@/commands/recipes';
import { updateSettings } from '@/commands/settings';
import { listActiveBakes } from '@/db/repositories/bakes';
import { listProductionSheets } from '@/db/repositories/productionSheets';
import { GRAMS_PER_OUNCE } from '@/lib/units';
import { buildRecipe, seedRecipe } from '@test/factories';
import { buildOrderLine, LEVAIN_LOAF, seedProductionSheet } from '@test/productionFactories';
import { closeApp, fillField, pressButton, renderApp, selectOption } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

let services;
let recipeId;
let lines;
let sheetId;

beforeEach(async () => {
  services = createTestServices();
  recipeId = await seedRecipe(services);
  lines = [
    buildOrderLine({ recipeId }),
    buildOrderLine({ recipeId, id: 'rolls', pieceCount: 40, pieceGrams: 90 }),
  ];
  sheetId = await seedProductionSheet(services, { lines, lossPct: 2, mixerCapacityGrams: 15_000 });
});

function openSheet() {
  return renderApp({ services, url: `/production/${sheetId}` });
}

function listSheets() {
  return services.database.read(listProductionSheets);
}

async function selectMenuItem(name) {
  await pressButton('More options');
  await pressButton(name);
}

describe('sheets', () => {
  it('creates the first sheet from its name alone', async () => {
    await renderApp({ url: '/production' });
    await pressButton('Create a sheet');
    await fillField('Name', 'Friday');
    await pressButton('Create sheet');
    expect(screen.getByRole('heading', { name: 'Friday' })).toBeOnTheScreen();
  });

  it('prefills a new sheet with the mixer capacity of the latest one', async () => {
    await renderApp({ services, url: '/production' });
    await pressButton('New sheet');
    expect(screen.getByLabelText('Mixer holds')).toHaveDisplayValue('15000');
  });

  it('rejects a mixer capacity typed in kilograms', async () => {
    await openSheet();
    await selectMenuItem(/^Edit sheet/);
    await fillField('Mixer holds', '15');
    await pressButton('Save');
    expect(screen.getByText('Enter 500 to 1,000,000 g')).toBeOnTheScreen();
  });

  it('recalculates the batches when the mixer capacity changes', async () => {
    await openSheet();
    await selectMenuItem(/^Edit sheet/);
    await fillField('Mixer holds', '10000');
    await pressButton('Save');
    expect(screen.getByText('3 batches of 8,568 g')).toBeOnTheScreen();
  });

  it('duplicates a sheet with its lines', async () => {
    await openSheet();
    await selectMenuItem('Duplicate');
    expect(await listSheets()).toMatchObject([
      { name: 'Market (copy)', lines },
      { name: 'Market', lines },
    ]);
  });

  it('restores a deleted sheet with Undo', async () => {
    await renderApp({ services, url: '/production' });
    await pressButton(/^Market/);
    await selectMenuItem('Delete sheet');
    expect(screen.getByText('No sheets yet')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByText('64 pieces · 1 dough')).toBeOnTheScreen();
  });

  it('shares a PDF named after the sheet', async () => {
    await openSheet();
    await pressButton('Print');
    expect(services.documents.shared).toEqual([
      { fileName: 'Market.pdf', html: expect.stringContaining('2 batches of 12,852') },
    ]);
  });
});

describe('order lines', () => {
  it('adds a line to the dough of its recipe', async () => {
    await openSheet();
    await pressButton('Add order');
    await pressButton(/^White loaf/);
    await fillField('Pieces', '10');
    await fillField('Each', '480');
    await pressButton('Save order');
    expect(screen.getByText('3 batches of 10,200 g')).toBeOnTheScreen();
  });

  it('rejects a fractional piece count', async () => {
    await openSheet();
    await pressButton(/^Edit 24/);
    await fillField('Pieces', '2.5');
    await pressButton('Save order');
    expect(screen.getByText('Enter a whole number from 1 to 100,000')).toBeOnTheScreen();
  });

  it('asks before discarding a changed line', async () => {
    await openSheet();
    await pressButton(/^Edit 24/);
    await fillField('Pieces', '30');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('restores a removed line at its index with Undo', async () => {
    await openSheet();
    await pressButton(/^Edit 24/);
    await pressButton('Remove');
    expect(screen.getByText('1 batch of 3,672 g')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(await listSheets()).toMatchObject([{ lines }]);
  });

  it('flags the lines of a deleted recipe', async () => {
    await deleteRecipe(services, recipeId);
    await openSheet();
    expect(screen.getByText('Recipe deleted')).toBeOnTheScreen();
  });

  it("moves a deleted recipe's line to another recipe", async () => {
    await deleteRecipe(services, recipeId);
    await seedRecipe(services, { name: 'Rye' });
    await openSheet();
    await pressButton(/^Edit 24/);
    await pressButton(/Change dough/);
    await pressButton(/^Rye/);
    await pressButton('Save order');
    expect(screen.getByText('2 batches of 11,016 g')).toBeOnTheScreen();
  });
});

describe('weights', () => {
  it('shows the total of each ingredient', async () => {
    await openSheet();
    await selectOption('Totals');
    expect(screen.getByLabelText('Flour, 14,944 g')).toBeOnTheScreen();
  });

  it('adds up an order in ounces exactly', async () => {
    await updateSettings(services, { weightUnit: 'oz' });
    await seedProductionSheet(services, {
      lines: [buildOrderLine({ recipeId, pieceGrams: 32 * GRAMS_PER_OUNCE })],
    });
    await openSheet();
    expect(screen.getByText('1 batch of 768 oz')).toBeOnTheScreen();
  });

  it('shows a preferment for all batches', async () => {
    await updateRecipe(services, recipeId, LEVAIN_LOAF);
    await openSheet();
    await selectOption('Build ahead');
    expect(screen.getByLabelText('Total, 5,398 g')).toBeOnTheScreen();
  });
});

describe('batches', () => {
  async function openDough() {
    await openSheet();
    await pressButton(/2 batches of/);
  }

  async function startBatch(position) {
    await selectOption(`Batch ${position}`);
    await pressButton(`Start batch ${position}`);
    await pressButton('Back');
  }

  async function listBakeNames() {
    const bakes = await services.database.read(listActiveBakes);
    return bakes.map((bake) => bake.name);
  }

  it('shows the dough that a batch takes from the previous one', async () => {
    await seedProductionSheet(services, {
      lines: [buildOrderLine({ recipeId, pieceCount: 25 })],
      mixerCapacityGrams: 15_000,
    });
    await openDough();
    await selectOption('Batch 2');
    expect(screen.getByText('Add 450 g from batch 1')).toBeOnTheScreen();
  });

  it('starts a bake with the weights of one batch', async () => {
    await openDough();
    await pressButton('Start batch 1');
    expect(screen.getByRole('checkbox', { name: 'Flour, 7,472 g' })).toBeOnTheScreen();
  });

  it("starts a bake at the final mix, with the batch's share of the preferment", async () => {
    await updateRecipe(services, recipeId, LEVAIN_LOAF);
    await openDough();
    await pressButton('Start batch 1');
    expect(screen.getByRole('checkbox', { name: 'Levain, 2,699 g' })).toBeOnTheScreen();
  });

  it('keeps a batch started after its recipe is renamed', async () => {
    await openDough();
    await startBatch(1);
    closeApp();
    await updateRecipe(services, recipeId, buildRecipe({ name: 'Tin loaf' }));
    await openSheet();
    expect(screen.getByText('1 of 2 started')).toBeOnTheScreen();
  });

  it('starts each batch as its own bake', async () => {
    await openDough();
    await startBatch(1);
    await startBatch(2);
    expect(await listBakeNames()).toEqual(['White loaf (batch 1)', 'White loaf (batch 2)']);
  });

  it('truncates the name of a bake to 80 characters', async () => {
    await updateRecipe(services, recipeId, buildRecipe({ name: 'a'.repeat(80) }));
    await openDough();
    await startBatch(1);
    expect(await listBakeNames()).toEqual([`${'a'.repeat(70)} (batch 1)`]);
  });

  it('opens on the first batch without a bake', async () => {
    await openDough();
    await startBatch(1);
    await pressButton('Back');
    await pressButton(/1 of 2 started/);
    expect(screen.getByText('Batch 2 of 2')).toBeOnTheScreen();
  });

  it('reopens the bake of a started batch', async () => {
    await openDough();
    await startBatch(1);
    await pressButton('Open bake');
    expect(screen.getByRole('heading', { name: 'White loaf (batch 1)' })).toBeOnTheScreen();
  });

  it('starts a batch again while its earlier bake is unfinished', async () => {
    await openDough();
    await startBatch(1);
    await pressButton('Start again');
    expect(await listBakeNames()).toEqual(['White loaf (batch 1)', 'White loaf (batch 1) #2']);
  });
});
