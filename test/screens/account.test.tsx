import { screen } from '@testing-library/react-native';

import { backUpNow } from '@/commands/account/backup';
import { signOut } from '@/commands/account/session';
import { seedRecipe } from '@test/factories';
import {
  createFakeAccountServer,
  replyWithError,
  SIGN_IN_CODE,
} from '@test/fakes/fakeAccountServer';
import {
  advanceMinutes,
  closeApp,
  fillField,
  pressButton,
  renderApp,
  setAppState,
} from '@test/renderApp';
import { readRecipeNames } from '@test/snapshots';
import { createTestServices } from '@test/testServices';

let server;

beforeEach(() => {
  server = createFakeAccountServer();
});

async function requestCode({
  services = createTestServices({ fetch: server.fetch }),
  email = 'baker@example.com',
} = {}) {
  await renderApp({ services, url: '/sign-in' });
  await fillField('Email', email);
  await pressButton('Send code');
}

async function createBackedUpPhone() {
  const services = await server.createSignedInPhone();
  await seedRecipe(services);
  await backUpNow(services);
  return services;
}

describe('signing in', () => {
  it('accepts a pasted code and says what came back', async () => {
    await createBackedUpPhone();
    await requestCode();
    await fillField('6-digit code', 'Your code is 123 456.');
    expect(screen.getByText('Added or updated: 1 recipe.')).toBeOnTheScreen();
  });

  it('says that the server cannot be reached', async () => {
    await requestCode({ services: createTestServices() });
    expect(screen.getByText(/can't reach Loafwright/)).toBeOnTheScreen();
  });

  it.each([
    [400, 'code_incorrect', /isn't right/],
    [400, 'code_expired', /no longer works/],
    [429, 'rate_limited', /Wait 15 min/],
  ])('explains status %d with %s', async (status, code, expectedText) => {
    server.overrides['POST /auth/verify'] = () =>
      replyWithError(status, code, { retryAfterSec: 870 });
    await requestCode();
    await fillField('6-digit code', SIGN_IN_CODE);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('allows a new code only after the countdown', async () => {
    await requestCode();
    expect(screen.getByRole('button', { name: 'New code in 00:30' })).toBeDisabled();
    await advanceMinutes(0.5);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it.each([
    ['Cancel', false],
    ['Merge and sign in', true],
  ])('with data from another account, "%s" uploads it: %s', async (label, expected) => {
    const services = await createBackedUpPhone();
    await signOut(services);
    await requestCode({ services, email: 'other@example.com' });
    await fillField('6-digit code', SIGN_IN_CODE);
    await pressButton(label);
    expect(server.backupsByEmail.has('other@example.com')).toBe(expected);
  });
});

describe('while signed in', () => {
  it('backs up a change on leaving the app', async () => {
    const services = await createBackedUpPhone();
    await renderApp({ services });
    await seedRecipe(services, { name: 'Bagels' });
    await setAppState('background');
    expect(server.backupsByEmail.get('baker@example.com').snapshot.recipes).toHaveLength(2);
  });

  it('retries a failed backup at the next launch', async () => {
    const services = await createBackedUpPhone();
    await renderApp({ services, url: '/settings' });
    server.overrides['POST /backup'] = () => replyWithError(500, 'internal_error');
    await pressButton('Back up now');
    expect(screen.getAllByText('Backup failed, will retry')).not.toEqual([]);

    closeApp();
    server.overrides = {};
    await renderApp({ services, url: '/settings' });
    expect(screen.queryByText('Backup failed, will retry')).not.toBeOnTheScreen();
    expect(screen.getByText('Last backup today at 9:00 AM')).toBeOnTheScreen();
  });

  it('revokes the token and keeps the data on signing out', async () => {
    const services = await createBackedUpPhone();
    await renderApp({ services, url: '/settings' });
    await pressButton('Sign out');
    expect(server.emailsByToken.size).toBe(0);
    expect(await readRecipeNames(services)).toEqual(['White loaf']);
  });
});

it('deletes the token that an earlier install left in the keychain', async () => {
  const services = createTestServices();
  await services.tokenStore.setToken('old token');
  await renderApp({ services });
  expect(await services.tokenStore.getToken()).toBeNull();
});

it('says why a file was not imported', async () => {
  const services = await renderApp({ url: '/settings' });
  services.documents.pickedText = 'Flour 500 g';
  await pressButton('Import from a file');
  expect(screen.getByText(/not a Loafwright export/)).toBeOnTheScreen();
});
