import { act, fireEvent, screen } from '@testing-library/react-native';

import { startBake } from '@/commands/bakes';
import { listBakeHistory } from '@/db/repositories/bakes';
import { buildRecipe, buildStage, seedRunningBake } from '@test/factories';
import {
  advanceMinutes,
  closeApp,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
  waitUntilIdle,
} from '@test/renderApp';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openBake(overrides) {
  const ids = await seedRunningBake(services, overrides);
  await renderApp({ services, url: `/bakes/${ids.bakeId}` });
  return ids;
}

it('remembers the weighed ingredients after a restart', async () => {
  const { bakeId } = await openBake({ ingredients: buildRecipe().ingredients });
  await pressControl('checkbox', 'Flour, 1,000 g');
  closeApp();
  await renderApp({ services, url: `/bakes/${bakeId}` });
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Flour, 1,000 g');
});

it('starts the timer of a stage that has nothing to prepare', async () => {
  await openBake();
  await pressButton('Done');
  expect(services.notifier.getPendingRequests()).toMatchObject([
    { title: 'White loaf: shape is done' },
  ]);
});

it('waits for Start when the oven has to be loaded', async () => {
  await openBake({ stages: [buildStage('Bake', 40, { kind: 'bake' })] });
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

it('advances one stage on a double tap', async () => {
  await openBake();
  await pressButton('Done');
  const doneButton = screen.getByRole('button', { name: 'Done' });
  await act(async () => fireEvent.press(doneButton));
  await waitUntilIdle();
  expect(screen.getByText('Stage 2 of 2')).toBeOnTheScreen();
});

it.each(['Done', 'Skip'])('undoes %s', async (label) => {
  await openBake();
  await pressButton(label);
  await pressButton('Undo');
  expect(screen.getByText('Ends 11:00 AM')).toBeOnTheScreen();
});

it('adds five minutes', async () => {
  await openBake();
  await pressButton('+5 min');
  expect(screen.getByText('Ends 11:05 AM')).toBeOnTheScreen();
});

it('edits the remaining time', async () => {
  await openBake();
  await pressButton(/Edit remaining time/);
  await fillField('Hours', '0');
  await fillField('Minutes', '45');
  await fillField('Seconds', '0');
  await pressButton('Set timer');
  expect(screen.getByText('Ends 9:45 AM')).toBeOnTheScreen();
});

it('shows the end time across a change to daylight-saving time', async () => {
  jest.setSystemTime(Date.parse('2027-03-27T21:00:00+01:00'));
  await openBake({ stages: [buildStage('Cold proof', 720)] });
  expect(screen.getByText('Ends Sun 10:00 AM')).toBeOnTheScreen();
  expect(services.notifier.getPendingRequests()).toMatchObject([
    { triggerAt: Date.parse('2027-03-28T10:00:00+02:00') },
  ]);
});

it('keeps missed folds visible until they are ticked off', async () => {
  await openBake();
  await advanceMinutes(65);
  expect(screen.getByText('Due 5 min ago · 1 earlier reminder missed')).toBeOnTheScreen();
  await pressButton('Mark as done');
  expect(screen.queryByText('Fold 2 of 3')).not.toBeOnTheScreen();
});

it('cancels the bake from the stage overview', async () => {
  await openBake();
  await pressButton('All stages');
  await pressButton('Cancel bake');
  await pressButton('Cancel bake');
  expect(screen.getByRole('tab', { name: 'Timers' })).toBeOnTheScreen();
  expect(services.notifier.getPendingRequests()).toEqual([]);
});

it('tells two bakes of one recipe apart', async () => {
  const { recipeId } = await seedRunningBake(services);
  await renderApp({ services, url: `/bakes/${(await startBake(services, recipeId)).bakeId}` });
  expect(screen.getByText('White loaf #2')).toBeOnTheScreen();
});

describe('after the last stage', () => {
  let recipeId;

  beforeEach(async () => {
    ({ recipeId } = await openBake({ stages: [buildStage('Cool', 0)] }));
    await pressButton('Done');
  });

  async function saveAndReadHistory() {
    await pressButton('Save bake');
    return services.database.read((tx) => listBakeHistory(tx, recipeId));
  }

  it('saves the rating, temperature and note', async () => {
    await selectOption('4 stars');
    await fillField('Kitchen temperature', '21');
    await fillField('Note', 'Good ear');
    expect(await saveAndReadHistory()).toMatchObject([
      { rating: 4, ambientTempC: 21, note: 'Good ear' },
    ]);
  });

  it('saves a bake without a rating', async () => {
    expect((await saveAndReadHistory()).map((bake) => bake.rating)).toEqual([undefined]);
  });
});
