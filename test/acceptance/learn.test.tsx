import { screen } from '@testing-library/react-native';

import { seedRecipe } from '@test/factories';
import { fillField, openTab, pressButton, renderApp, selectOption } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

it('check 10: opens a recipe, a calculator and the glossary offline, but not a video', async () => {
  // Without a `fetch`, every request to the server fails.
  const services = createTestServices();
  services.billing.updateState({ isReachable: false });
  await seedRecipe(services);
  await renderApp({ services });

  await pressButton(/White loaf/);
  expect(screen.getByLabelText('Hydration: 70%')).toBeOnTheScreen();
  await pressButton('Back');

  await openTab('Calculators');
  await pressButton(/^Water temp/);
  await fillField('Target dough', '26');
  expect(screen.getByLabelText('Use water at: 36 °C')).toBeOnTheScreen();
  await pressButton('Back');

  await openTab('Learn');
  await fillField('Search the glossary', 'autolyze');
  expect(screen.getByText(/^A rest for just the flour and water/)).toBeOnTheScreen();

  await pressButton('Clear search');
  await pressButton(/^Stretch and fold/);
  expect(screen.getByText('Available when online')).toBeOnTheScreen();
});

it('check 11: opens Premium from a pack item, which stays locked after a cancelled purchase', async () => {
  const services = createTestServices();
  services.billing.updateState({ purchaseOutcome: 'cancelled' });
  await renderApp({ services, url: '/learn' });
  await selectOption('Videos');

  await pressButton(/^Stretch a pizza/);
  expect(screen.getByRole('heading', { name: 'Premium' })).toBeOnTheScreen();

  await pressButton('Buy for $4.99');
  expect(screen.getByText(/^Purchase cancelled/)).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton(/^Stretch a pizza/);
  expect(screen.getByRole('button', { name: 'Buy for $4.99' })).toBeOnTheScreen();
});
