import { screen } from '@testing-library/react-native';

import { seedRunningBake } from '@test/factories';
import { advanceMinutes, fillField, pressButton, renderApp, selectOption } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

// A two-hour bulk that starts at 9:00 AM, followed by ten minutes of shaping.
beforeEach(async () => {
  const services = createTestServices();
  await renderApp({ services, url: `/bakes/${(await seedRunningBake(services)).bakeId}` });
});

async function logReading(fields, mode = 'Rise in %') {
  await pressButton('Log a reading');
  await selectOption(mode);
  for (const [label, text] of Object.entries(fields)) await fillField(label, text);
  await pressButton('Save reading');
}

it('shows the elapsed time', async () => {
  await advanceMinutes(35);
  expect(screen.getByLabelText('Elapsed: 35 min')).toBeOnTheScreen();
});

it('counts the folds done', async () => {
  await advanceMinutes(35);
  await pressButton('Mark as done');
  expect(screen.getByLabelText('Folds done: 1 of 3')).toBeOnTheScreen();
});

it('moves the estimate but not the timer for a cold dough', async () => {
  await logReading({ 'Dough temperature': '20' });
  expect(screen.getByText('Likely ready 11:35 AM to 12:55 PM')).toBeOnTheScreen();
  expect(screen.getByText('Ends 11:00 AM')).toBeOnTheScreen();
});

it('sets the timer to the estimate with one tap', async () => {
  await logReading({ 'Dough temperature': '20' });
  await pressButton('Set timer to 12:15 PM');
  expect(screen.getByText('Ends 12:15 PM')).toBeOnTheScreen();
});

it('gives no estimate outside the reliable range', async () => {
  await logReading({ 'Dough temperature': '12' });
  expect(screen.getByText(/^No reliable estimate outside 15 to 32 °C/)).toBeOnTheScreen();
});

it('converts heights to a rise', async () => {
  await logReading({ 'Start height': '80', 'Height now': '100' }, 'Height');
  expect(screen.getByText('Risen 25% of 100%')).toBeOnTheScreen();
});

it.each([
  [{}, 'Enter a temperature, a rise or both'],
  [{ 'Height now': '100' }, 'Enter the height at the start too'],
  [
    { 'Start height': '8', 'Height now': '100' },
    'That is a rise of over 400%. Check both heights.',
  ],
])('refuses the reading %j', async (fields, expectedMessage) => {
  await logReading(fields, 'Height');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('restores a deleted reading with Undo', async () => {
  await logReading({ 'Rise so far': '20' });
  await pressButton(/^Delete reading/);
  await pressButton('Undo');
  expect(screen.getByText('Risen 20% of 100%')).toBeOnTheScreen();
});

it('edits the target rise', async () => {
  await pressButton(/^Target rise/);
  await fillField('Rise to aim for', '75');
  await pressButton('Save');
  expect(screen.getByText('Aim for 75% rise')).toBeOnTheScreen();
});

it('keeps the suggested target when its form is saved untouched', async () => {
  await pressButton(/^Target rise/);
  await pressButton('Save');
  expect(screen.getByText('Doubled in size')).toBeOnTheScreen();
});

it('moves the projected finish after a delay', async () => {
  await advanceMinutes(150);
  expect(screen.getByText('Ready today at 11:40 AM')).toBeOnTheScreen();
});

it('warns when a delay moves a later step into quiet hours', async () => {
  await advanceMinutes(13 * 60 + 55);
  expect(screen.getByText(/^Shape would end today at 11:05 PM/)).toBeOnTheScreen();
});
