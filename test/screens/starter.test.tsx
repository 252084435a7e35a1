import { act, screen } from '@testing-library/react-native';

import { listStarters } from '@/db/repositories/starters';
import {
  advanceMinutes,
  fillField,
  pressButton,
  renderApp,
  selectOption,
  waitUntilIdle,
} from '@test/renderApp';
import { buildStarter, seedStarter } from '@test/starterFactories';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openList(overrides) {
  await seedStarter(services, overrides);
  await renderApp({ services, url: '/starter' });
}

describe('the form', () => {
  beforeEach(async () => {
    await renderApp({ services, url: '/starter' });
    await pressButton('Create starter');
    await fillField('Name', 'Levain');
  });

  it('creates a brand-new starter on day 1 of the guide', async () => {
    await pressButton('Save');
    expect(screen.getByText('Day 1: Mix flour and water')).toBeOnTheScreen();
  });

  it('stores the flour and the age', async () => {
    await selectOption('Rye');
    await fillField('How old is it?', '8');
    await selectOption('Months');
    await pressButton('Save');
    expect(screen.getByText('Rye · 8 months old')).toBeOnTheScreen();
  });

  it('counts the interval from an earlier feeding', async () => {
    await selectOption('Earlier');
    await fillField('Fed at', '7:00 AM');
    await selectOption('12 h');
    await pressButton('Save');
    expect(screen.getByText('Next feeding 7:00 PM')).toBeOnTheScreen();
  });

  it('refuses an interval outside its range', async () => {
    await fillField('Feed every', '3');
    await pressButton('Save');
    expect(screen.getByText('Enter a whole number from 4 to 168 h')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('adds a badge to the tab when the feeding becomes due', async () => {
    await openList({ fedAtHour: -11 });
    await advanceMinutes(60);
    expect(screen.getByRole('tab', { name: 'Starter, 1 overdue' })).toBeOnTheScreen();
  });

  it('shows a starter as overdue within the minute in which it becomes due', async () => {
    await openList({ fedAtHour: -11.99 });
    await advanceMinutes(0.7);
    expect(screen.getByText('Overdue by 1 min')).toBeOnTheScreen();
  });

  it('feeds with one tap', async () => {
    await openList({ fedAtHour: -15 });
    await pressButton('Feed as last time: Rye mother');
    expect(screen.getByText('Next feeding 9:00 PM')).toBeOnTheScreen();
  });

  it('reverts a one-tap feeding with Undo', async () => {
    await openList({ fedAtHour: -15 });
    await pressButton('Feed as last time: Rye mother');
    await pressButton('Undo');
    expect(screen.getByText('Overdue by 3 h')).toBeOnTheScreen();
  });

  it('warns when notifications are denied', async () => {
    services.notifier.setPermission({ isGranted: false });
    await openList();
    await pressButton('Not now');
    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  });

  it('opens the starter from its reminder', async () => {
    await openList();
    const [request] = services.notifier.getPendingRequests();
    await act(() => services.notifier.pressNotification(request, 'open'));
    await waitUntilIdle();
    expect(screen.getByRole('button', { name: 'Log rise' })).toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  beforeEach(async () => {
    await openList({ fedAtHour: -3 });
    await pressButton('Rye mother');
  });

  it('calls a forecast without history a rough guess', () => {
    expect(screen.getByText('May peak around 12:15 PM')).toBeOnTheScreen();
    expect(screen.getByText('Rough guess')).toBeOnTheScreen();
  });

  it('hides the forecast in the fridge', async () => {
    await pressButton('Move to fridge');
    expect(screen.queryByText(/peak around/)).not.toBeOnTheScreen();
  });

  it('keeps the exact age when only the name is edited', async () => {
    await pressButton('More options');
    await pressButton('Edit starter');
    await fillField('Name', 'Levain');
    await pressButton('Save');
    expect(await services.database.read(listStarters)).toMatchObject([
      { name: 'Levain', establishedAt: buildStarter().establishedAt },
    ]);
  });

  it('restores an archived starter', async () => {
    await pressButton('More options');
    await pressButton('Archive');
    await pressButton('Rye mother');
    await pressButton('Restore starter');
    expect(screen.getByText('Next feeding 6:00 PM')).toBeOnTheScreen();
  });

  it('deletes the starter after confirmation', async () => {
    await pressButton('More options');
    await pressButton('Delete starter');
    await pressButton('Delete');
    expect(screen.getByText('No starter yet')).toBeOnTheScreen();
  });
});
