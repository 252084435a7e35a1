import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/commands/settings';
import { fillField, pressButton, renderApp, selectOption } from '@test/renderApp';
import { seedLog, seedStarter, STANDARD_FEEDING } from '@test/starterFactories';
import { createTestServices } from '@test/testServices';

/** Opens a starter that was fed at 6:00 AM, with an optional rise at 8:00 AM. */
async function openStarter({ baselineMm, rise, weightUnit = 'g' } = {}) {
  const services = createTestServices();
  await updateSettings(services, { weightUnit });
  const feeding = { ...STANDARD_FEEDING, heightMm: baselineMm };
  const starterId = await seedStarter(services, { fedAtHour: -3, feeding });
  if (rise) await seedLog(services, starterId, 'rise', -1, rise);
  await renderApp({ services, url: `/starters/${starterId}` });
}

describe('a feeding', () => {
  beforeEach(async () => {
    await openStarter({ baselineMm: 40 });
    await pressButton('Log feeding');
  });

  it('applies a ratio to the values of the last feeding', async () => {
    await selectOption('1:5:5');
    await pressButton('Save feeding');
    expect(screen.getByRole('button', { name: 'Fed 1:5:5' })).toHaveTextContent(
      /20 \+ 100 \+ 100 g · 24 °C/,
    );
  });

  it('clears the copied baseline when the ratio changes', async () => {
    await selectOption('1:5:5');
    expect(screen.getByLabelText('Height in jar')).toHaveDisplayValue('');
  });

  it('clears the copied baseline when a weight is typed', async () => {
    await fillField('Flour', '100');
    expect(screen.getByLabelText('Height in jar')).toHaveDisplayValue('');
  });

  it('keeps a typed baseline when a weight changes', async () => {
    await fillField('Height in jar', '55');
    await fillField('Flour', '100');
    expect(screen.getByLabelText('Height in jar')).toHaveDisplayValue('55');
  });

  it('shows the resulting hydration', async () => {
    await fillField('Water', '20');
    expect(screen.getByLabelText('Hydration: 60%')).toBeOnTheScreen();
  });

  it('refuses a time in the future', async () => {
    await selectOption('Earlier');
    await fillField('Fed at', '9:30 AM');
    await pressButton('Save feeding');
    expect(screen.getByText(/^That time is still to come/)).toBeOnTheScreen();
  });
});

describe('a rise', () => {
  it('converts a height with the baseline of its feeding', async () => {
    await openStarter({ baselineMm: 40 });
    await pressButton('Log rise');
    await fillField('Risen to', '70');
    await pressButton('Save rise');
    expect(screen.getByRole('button', { name: 'Risen 75%' })).toBeOnTheScreen();
  });

  it('requires a baseline when the feeding has none', async () => {
    await openStarter();
    await pressButton('Log rise');
    await fillField('Risen to', '70');
    await pressButton('Save rise');
    expect(screen.getByText('Enter where it began')).toBeOnTheScreen();
  });

  it('refuses a height that is a rise of more than 500%', async () => {
    await openStarter({ baselineMm: 40 });
    await pressButton('Log rise');
    await fillField('Risen to', '700');
    await pressButton('Save rise');
    expect(screen.getByText(/^That is a rise of more than 500%/)).toBeOnTheScreen();
  });

  it('saves a backdated percentage', async () => {
    await openStarter();
    await pressButton('Log rise');
    await selectOption('Rise in %');
    await fillField('Rise', '45');
    await selectOption('Earlier');
    await fillField('Measured at', '8:15 AM');
    await pressButton('Save rise');
    expect(screen.getByRole('button', { name: 'Risen 45%' })).toHaveTextContent(/8:15 AM/);
  });

  it('refuses a time before the first feeding', async () => {
    await openStarter({ rise: { risePct: 30 } });
    await pressButton('Risen 30%');
    await selectOption('Yesterday');
    await pressButton('Save rise');
    expect(screen.getByText('Pick a time after its first feeding.')).toBeOnTheScreen();
  });

  it('follows an edited baseline', async () => {
    await openStarter({ baselineMm: 40, rise: { heightMm: 60, risePct: 50 } });
    await pressButton('Fed 1:2:2');
    await fillField('Height in jar', '30');
    await pressButton('Save feeding');
    expect(screen.getByRole('button', { name: 'Risen 100%' })).toBeOnTheScreen();
  });

  it('is restored with Undo after its deletion', async () => {
    await openStarter({ rise: { risePct: 30 } });
    await pressButton('Risen 30%');
    await pressButton('Delete');
    expect(screen.queryByText('Risen 30%')).not.toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByText('Risen 30%')).toBeOnTheScreen();
  });
});

it('logs a build for a bake as a feeding', async () => {
  await openStarter();
  await pressButton('Build for a bake');
  await fillField('Recipe needs', '300');
  await fillField('To keep', '30');
  await selectOption('1:5:5');
  await pressButton('Log as a feeding');
  expect(screen.getByRole('button', { name: 'Fed 1:5:5' })).toHaveTextContent(/30 \+ 150 \+ 150 g/);
});

it('applies a ratio exactly in ounces', async () => {
  await openStarter({ weightUnit: 'oz' });
  await pressButton('Log feeding');
  await fillField('Starter kept', '1');
  await selectOption('1:1:1');
  expect(screen.getByLabelText('Flour')).toHaveDisplayValue('1');
});
