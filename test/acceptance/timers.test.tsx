import { screen } from '@testing-library/react-native';

import { buildStage, BULK_STAGE, seedRecipe } from '@test/factories';
import {
  advanceMinutes,
  closeApp,
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '@test/renderApp';
import { createTestServices } from '@test/testServices';

async function startGuidedBake(recipeName) {
  await pressButton(new RegExp(`^${recipeName}`));
  await pressButton('Start bake');
  await pressButton('Start');
}

it('check 6: lists two guided bakes by soonest due', async () => {
  const services = createTestServices();
  await seedRecipe(services, { name: 'Slow loaf', stages: [buildStage('Rest', 90)] });
  await seedRecipe(services, { name: 'Fast loaf', stages: [buildStage('Rest', 20)] });
  await renderApp({ services });

  for (const recipeName of ['Slow loaf', 'Fast loaf']) {
    await startGuidedBake(recipeName);
    await pressButton('Back');
    await pressButton('Back');
  }
  await openTab('Timers');

  expect(screen.getAllByText(/ loaf$/).map((text) => text.props.children)).toEqual([
    'Fast loaf',
    'Slow loaf',
  ]);
});

it('check 7: notifies and shows a quick timer as due after the app was closed', async () => {
  const services = await renderApp({ url: '/timers' });
  await pressButton('Quick timer');
  await fillField('Label', 'Egg wash');
  await fillField('Minutes', '1');
  await pressButton('Start timer');

  closeApp();
  jest.advanceTimersByTime(70_000);
  expect(services.notifier.getDisplayedRequests()).toMatchObject([
    { title: 'Egg wash: time is up' },
  ]);

  await renderApp({ services, url: '/timers' });
  expect(screen.getByText('Due now')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Timers, 1 due' })).toBeOnTheScreen();
});

it('check 8: cancels fold reminders on pause and reschedules them on resume', async () => {
  const services = createTestServices();
  await seedRecipe(services, { stages: [BULK_STAGE] });
  await renderApp({ services });
  await startGuidedBake('White loaf');

  await advanceMinutes(10);
  await pressButton('Pause');
  expect(services.notifier.getPendingRequests()).toEqual([]);
  expect(services.notifier.cancelledIds).toHaveLength(4);

  await advanceMinutes(45);
  await pressButton('Resume');
  const offsetsMin = services.notifier
    .getPendingRequests()
    .map(({ triggerAt }) => Math.round((triggerAt - Date.now()) / 60_000));
  expect(offsetsMin).toEqual([20, 50, 80, 110]);
});
