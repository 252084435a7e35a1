import { screen } from '@testing-library/react-native';

import { backUpNow } from '@/commands/account/backup';
import { seedRunningBake } from '@test/factories';
import { createFakeAccountServer } from '@test/fakes/fakeAccountServer';
import { openTab, pressButton, renderApp } from '@test/renderApp';

it('check 12: empties the lists and clears the sign-in when data is deleted', async () => {
  const server = createFakeAccountServer();
  const services = await server.createSignedInPhone();
  await seedRunningBake(services);
  await backUpNow(services);
  await renderApp({ services });

  await pressButton('Settings');
  await pressButton('Delete my data');
  await pressButton('Delete everything');
  await pressButton('Delete');

  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  await openTab('Timers');
  expect(screen.getByText('No bakes running')).toBeOnTheScreen();
  await pressButton('Settings');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBeNull();
  expect(server.backupsByEmail.size).toBe(0);
});
