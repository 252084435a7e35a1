import { screen } from '@testing-library/react-native';

import { advanceBake, finishBake } from '@/commands/bakes';
import { saveReading } from '@/commands/bulk';
import { getTimeAfter } from '@test/clock';
import { BULK_STAGE, seedRunningBake } from '@test/factories';
import { fillField, pressButton, renderApp, selectOption } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

beforeEach(async () => {
  const services = createTestServices();
  const { recipeId, bakeId } = await seedRunningBake(services, { stages: [BULK_STAGE] });
  jest.setSystemTime(getTimeAfter(370));
  await saveReading(
    services,
    { bake: { id: bakeId }, stageIndex: 0 },
    { doughTempC: 22, risePct: 90 },
  );
  await advanceBake(services, { bakeId, stageIndex: 0, isSkipped: false });
  await finishBake(services, bakeId, { rating: 5, note: 'Good ear' });
  await renderApp({ services, url: `/recipes/${recipeId}` });
});

it.each([
  ['planned stage time', 'Planned 2 h'],
  ['actual stage time', '6 h 10 min'],
  ['readings', 'Risen 90% · 22 °C'],
])('shows its %s', async (_subject, expectedText) => {
  await pressButton(/Good ear/);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('its review editor', () => {
  beforeEach(async () => {
    await pressButton(/Good ear/);
    await pressButton('Edit rating and note');
  });

  it('saves a changed rating', async () => {
    await selectOption('3 stars');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: '3 stars' })).toBeOnTheScreen();
  });

  it('removes a cleared note', async () => {
    await fillField('Note', '');
    await pressButton('Save');
    expect(screen.queryByText('Good ear')).not.toBeOnTheScreen();
  });
});

it('leaves the history when it is deleted', async () => {
  await pressButton(/Good ear/);
  await pressButton('Delete bake');
  expect(screen.getByText(/^Your finished bakes/)).toBeOnTheScreen();
});

it('is recalled by the next bake of its recipe', async () => {
  await pressButton('Start bake');
  expect(screen.getByText('Your 5-star bake: 6 h 10 min at 22 °C')).toBeOnTheScreen();
});
