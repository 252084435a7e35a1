import { screen } from '@testing-library/react-native';

import { storedOwnership } from '@/db/repositories/ownership';
import { PRODUCT_IDS } from '@/lib/learn/packs';
import { seedRunningBake } from '@test/factories';
import {
  createFakeAccountServer,
  replyWithError,
  SIGN_IN_CODE,
} from '@test/fakes/fakeAccountServer';
import { fillField, pressButton, renderApp } from '@test/renderApp';
import { readRecipeNames } from '@test/snapshots';
import { createTestServices } from '@test/testServices';

async function confirmDeletion() {
  await pressButton('Delete everything');
  await pressButton('Delete');
}

it('wipes the rows, alerts and media at once while signed out and offline', async () => {
  const services = createTestServices();
  await seedRunningBake(services);
  await services.mediaCache.downloadFile('url', 'guide.png');
  await renderApp({ services, url: '/delete-data' });
  await confirmDeletion();
  expect(await readRecipeNames(services)).toEqual([]);
  expect(services.notifier.getPendingRequests()).toEqual([]);
  expect(await services.mediaCache.findFile('guide.png')).toBeUndefined();
});

it('keeps owned packs unlocked', async () => {
  const services = createTestServices();
  services.billing.updateState({ ownedProductIds: PRODUCT_IDS });
  await renderApp({ services, url: '/delete-data' });
  await confirmDeletion();
  const { ownedProductIds } = await services.database.read(storedOwnership.read);
  expect(ownedProductIds).toEqual(PRODUCT_IDS);
});

describe('while signed in', () => {
  let server;
  let services;

  beforeEach(async () => {
    server = createFakeAccountServer();
    services = await server.createSignedInPhone();
    await seedRunningBake(services);
    await renderApp({ services, url: '/delete-data' });
  });

  it.each([
    [
      'is unreachable',
      () => Promise.reject(new TypeError('Network request failed')),
      /Check your connection/,
    ],
    ['refuses', () => replyWithError(500, 'internal_error'), /couldn't delete your account/],
    ['is replaced by a captive portal', () => new Response('{}'), /Check your connection/],
  ])('wipes nothing when the server %s', async (_, override, expectedText) => {
    server.overrides['DELETE /account'] = override;
    await confirmDeletion();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(await readRecipeNames(services)).toEqual(['White loaf']);
  });

  describe('with an expired session', () => {
    beforeEach(async () => {
      server.emailsByToken.clear();
      await confirmDeletion();
    });

    it('says that the account still exists, and wipes nothing', async () => {
      expect(screen.getByText('Your account still exists')).toBeOnTheScreen();
      expect(await readRecipeNames(services)).toEqual(['White loaf']);
    });

    it('resumes the deletion after sign-in', async () => {
      await pressButton('Send code');
      await fillField('6-digit code', SIGN_IN_CODE);
      expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
      expect(server.backupsByEmail.size).toBe(0);
    });
  });
});
