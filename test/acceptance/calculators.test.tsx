import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, renderApp } from '@test/renderApp';

test('check 5: DDT 25, flour 20, room 22 and friction 0 give water at 33 °C', async () => {
  await renderApp();
  await openTab('Calculators');
  await pressButton(/^Water temp/);
  // These are also the default inputs, so the result must first disappear.
  await fillField('Target dough', '');
  expect(screen.queryByLabelText(/^Use water at/)).not.toBeOnTheScreen();

  await fillField('Target dough', '25');
  await fillField('Flour', '20');
  await fillField('Room', '22');
  await fillField('Friction', '0');
  expect(screen.getByLabelText('Use water at: 33 °C')).toBeOnTheScreen();
});
