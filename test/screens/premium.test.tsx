import { act, screen } from '@testing-library/react-native';

import { buyPack } from '@/commands/purchases';
import { findPack, PRODUCT_IDS } from '@/lib/learn/packs';
import { createFakeAccountServer, SIGN_IN_CODE } from '@test/fakes/fakeAccountServer';
import {
  fillField,
  pressButton,
  renderApp,
  selectOption,
  setAppState,
  waitUntilIdle,
} from '@test/renderApp';
import { createTestServices } from '@test/testServices';

const PIZZA_PACK = findPack('artisan-pizza');

let server;
let services;

beforeEach(() => {
  server = createFakeAccountServer();
  services = createTestServices({ fetch: server.fetch });
});

function openPremium(storeState = {}) {
  services.billing.updateState(storeState);
  return renderApp({ services, url: '/premium' });
}

function queryPackRecipeButton() {
  return screen.queryByRole('button', { name: /^Detroit pizza/ });
}

it.each([
  ['/guided-recipes/detroit-pizza', 'Formula'],
  ['/lessons/stretch-pizza', 'Flour both sides'],
])('redirects the locked link %s to Premium', async (url, lockedText) => {
  await renderApp({ url });
  expect(screen).toHavePathname('/premium');
  expect(screen.queryByText(lockedText, { includeHiddenElements: true })).toBeNull();
});

describe('Buy', () => {
  it('unlocks only the selected pack while signed out', async () => {
    await openPremium();
    await selectOption('Sourdough breads');
    await pressButton('Buy for $4.99');
    expect(screen.getByRole('button', { name: /^Rye sourdough/ })).toBeOnTheScreen();
    await selectOption('Artisan pizza');
    expect(queryPackRecipeButton()).toBeNull();
  });

  it('keeps the pack locked and shows a toast after a refusal', async () => {
    await openPremium({ purchaseOutcome: 'refused' });
    await pressButton('Buy for $4.99');
    expect(screen.getByText(/The store refused the purchase/)).toBeOnTheScreen();
    expect(queryPackRecipeButton()).toBeNull();
  });

  it('unlocks a pack that is already owned', async () => {
    await openPremium({ purchaseOutcome: 'alreadyOwned' });
    await pressButton('Buy for $4.99');
    expect(screen.getByText(/You already own Artisan pizza/)).toBeOnTheScreen();
    expect(queryPackRecipeButton()).toBeOnTheScreen();
  });

  it('unlocks a pending purchase only after its approval', async () => {
    await openPremium({ purchaseOutcome: 'pending' });
    await pressButton('Buy for $4.99');
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(queryPackRecipeButton()).toBeNull();

    await act(async () => services.billing.approvePendingPurchases());
    await waitUntilIdle();
    expect(queryPackRecipeButton()).toBeOnTheScreen();
  });
});

it('unlocks a pack with a redeemed code', async () => {
  await openPremium();
  await pressButton('Redeem code');
  expect(screen.getByText(/Artisan pizza is unlocked/)).toBeOnTheScreen();
});

describe('a refund', () => {
  beforeEach(async () => {
    await buyPack(services, PIZZA_PACK);
    await renderApp({ services, url: '/guided-recipes/detroit-pizza' });
    services.billing.updateState({ ownedProductIds: [] });
  });

  it('locks the open preview on foreground', async () => {
    await setAppState('active');
    expect(screen.getByText('This pack is locked again')).toBeOnTheScreen();
  });

  it('keeps a recipe that was added to the book', async () => {
    await pressButton('Add to my recipes');
    await setAppState('active');
    await pressButton('Back');
    expect(screen.getByText('Detroit pizza')).toBeOnTheScreen();
  });
});

describe('an unreachable store', () => {
  it('keeps the cached ownership and shows no prices', async () => {
    await buyPack(services, PIZZA_PACK);
    await openPremium({ isReachable: false });
    expect(queryPackRecipeButton()).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  it('disables Buy until Retry returns a price', async () => {
    await openPremium({ isReachable: false });
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
    services.billing.updateState({ isReachable: true });
    await pressButton('Retry');
    expect(screen.getByRole('button', { name: 'Buy for $4.99' })).toBeEnabled();
  });
});

describe('Restore', () => {
  async function openSignInFromRestore() {
    await openPremium({ restorableProductIds: PRODUCT_IDS });
    await pressButton('Restore');
    await pressButton('Sign in');
  }

  it('continues after sign-in', async () => {
    await openSignInFromRestore();
    await fillField('Email', 'baker@example.com');
    await pressButton('Send code');
    await fillField('6-digit code', SIGN_IN_CODE);
    await waitUntilIdle();
    expect(screen.getByText('2 packs restored')).toBeOnTheScreen();
    expect(queryPackRecipeButton()).toBeOnTheScreen();
  });

  it('does not continue when sign-in is cancelled', async () => {
    const restorePurchases = jest.spyOn(services.billing, 'restorePurchases');
    await openSignInFromRestore();
    await pressButton(/^(Back|Close)$/);
    expect(screen).toHavePathname('/premium');
    expect(restorePurchases).not.toHaveBeenCalled();
  });

  it('reports that there is nothing to restore', async () => {
    services = await server.createSignedInPhone();
    await openPremium();
    await pressButton('Restore');
    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });
});
