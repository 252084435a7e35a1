import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import colors from '@/theme/colors.json';
import { buildStage, seedRecipe } from '@test/factories';
import { closeApp, pressButton, pressControl, renderApp, selectOption } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

it.each([
  ['Ounces', '35.27 oz'],
  ['Fahrenheit', 'Bake at 450 °F.'],
])('applies %s to a recipe after a restart', async (option, expectedText) => {
  const services = await renderApp({ url: '/settings' });
  await selectOption(option);
  closeApp();
  const recipeId = await seedRecipe(services, {
    stages: [buildStage('Bake', 40, { instructions: 'Bake at {tempC:230}.' })],
  });
  await renderApp({ services, url: `/recipes/${recipeId}` });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('switches to the dark theme', async () => {
  await renderApp({ url: '/settings' });
  await selectOption('Dark');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: colors.dark.text });
});

it('enlarges the text', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('switch', 'Larger text and buttons');
  expect(screen.getByText('Appearance')).toHaveStyle({ fontSize: 24 });
});

it('stops haptics when they are turned off', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('switch', 'Haptics');
  await selectOption('Dark');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('opens the stored data with Retry after a database error', async () => {
  const services = createTestServices();
  await seedRecipe(services);
  const statementSpy = jest
    .spyOn(services.connection, 'executeStatement')
    .mockRejectedValue(new Error('Disk I/O error'));
  await renderApp({ services });
  statementSpy.mockRestore();
  await pressButton('Retry');
  expect(screen.getByText('White loaf')).toBeOnTheScreen();
});
