import { act, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { buildRecipe, seedQuickTimers, seedRunningBake } from '@test/factories';
import { seedPlan } from '@test/plannerFactories';
import {
  advanceMinutes,
  fillField,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  setAppState,
} from '@test/renderApp';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
});

function openTimers() {
  return renderApp({ services, url: '/timers' });
}

it('lists a bake that waits for weighing as ready to start', async () => {
  await seedRunningBake(services, { ingredients: buildRecipe().ingredients });
  await openTimers();
  expect(screen.getByText('Ready to start')).toBeOnTheScreen();
});

it('counts a due plan on the tab and in the header', async () => {
  await seedPlan(services);
  await openTimers();
  await advanceMinutes(61);
  expect(screen.getByRole('tab', { name: 'Timers, 1 due' })).toBeOnTheScreen();
  expect(screen.getByText('1 due')).toBeOnTheScreen();
});

describe('with a running bake', () => {
  beforeEach(async () => {
    await seedRunningBake(services);
    await openTimers();
  });

  it('counts a due fold on the tab', async () => {
    await advanceMinutes(32);
    expect(screen.getByRole('tab', { name: 'Timers, 1 due' })).toBeOnTheScreen();
  });

  it('opens the next stage from the due card', async () => {
    await advanceMinutes(125);
    await pressButton('Next: shape');
    expect(screen.getByText('Stage 2 of 2')).toBeOnTheScreen();
  });

  it('cancels it after a swipe and a confirmation', async () => {
    await act(async () => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen());
    await pressButton('Cancel bake');
    expect(screen.getByText('No bakes running')).toBeOnTheScreen();
  });

  it('shows the next fold above the tab bar on another tab', async () => {
    await openTab('Recipes');
    expect(screen.getByRole('button', { name: 'Fold 1 of 3' })).toBeOnTheScreen();
  });

  it('does not tick in the background', async () => {
    await setAppState('background');
    await advanceMinutes(10);
    expect(screen.getByText('2h 0m')).toBeOnTheScreen();
  });

  it('does not tick while another screen hides it', async () => {
    await pressButton('Settings');
    await advanceMinutes(10);
    expect(screen.getByText('2h 0m', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('a quick timer', () => {
  it('starts from a preset', async () => {
    await openTimers();
    await pressButton('Quick timer');
    await selectOption('45 min');
    await pressButton('Start timer');
    expect(screen.getByRole('button', { name: '45 min timer' })).toHaveTextContent(/45:00/);
  });

  it.each([
    ['Minutes', '0'],
    ['Hours', '72'],
  ])('refuses %s = %s beside the default duration', async (label, text) => {
    await openTimers();
    await pressButton('Quick timer');
    await fillField(label, text);
    await pressButton('Start timer');
    expect(screen.getByText('A timer can run from 1 second to 72 hours')).toBeOnTheScreen();
  });

  it('is refused as the 21st running timer', async () => {
    await seedQuickTimers(services, 20);
    await renderApp({ services, url: '/quick-timer' });
    await pressButton('Start timer');
    expect(screen.getByText('Finish a timer first')).toBeOnTheScreen();
  });

  it('counts up once it is due', async () => {
    const [timerId] = await seedQuickTimers(services, 1);
    await renderApp({ services, url: `/quick-timers/${timerId}` });
    await advanceMinutes(62);
    expect(screen.getByText(/^\+02:0\d$/)).toBeOnTheScreen();
  });

  it('is removed with Done once it is due', async () => {
    await seedQuickTimers(services, 1);
    await openTimers();
    await advanceMinutes(62);
    await pressButton('Done');
    expect(screen.getByText('No bakes running')).toBeOnTheScreen();
  });
});
