import { storedOwnership } from '@/db/repositories/ownership';
import { getPackStatus } from '@/lib/learn/ownership';
import { PACKS, PRODUCT_IDS } from '@/lib/learn/packs';
import { createTestServices } from '@test/testServices';

import { buyPack, redeemCode, refreshOwnership, restorePacks } from './purchases';

const [pack] = PACKS;

let services;

beforeEach(() => {
  services = createTestServices();
});

async function readPackStatus() {
  return getPackStatus(await services.database.read(storedOwnership.read), pack);
}

describe('buyPack', () => {
  it.each([
    ['purchased', 'owned'],
    ['alreadyOwned', 'owned'],
    ['pending', 'pending'],
    ['cancelled', 'available'],
    ['refused', 'available'],
    ['unreachable', 'available'],
  ])('stores the outcome %s as the status %s', async (purchaseOutcome, expectedStatus) => {
    services.billing.updateState({ purchaseOutcome });
    expect(await buyPack(services, pack)).toBe(purchaseOutcome);
    expect(await readPackStatus()).toBe(expectedStatus);
  });

  it.each([
    ['pending', { ownedProductIds: [] }],
    ['unreachable', { isReachable: false }],
  ])('reports alreadyOwned as %s when the store has %j', async (expectedOutcome, storeState) => {
    jest.spyOn(services.billing, 'buyProduct').mockResolvedValue('alreadyOwned');
    services.billing.updateState(storeState);
    expect(await buyPack(services, pack)).toBe(expectedOutcome);
  });

  it('unlocks a paid pack when the following refresh fails', async () => {
    jest.spyOn(services.billing, 'getOwnedProductIds').mockRejectedValue(new Error('Offline'));
    await buyPack(services, pack);
    expect(await readPackStatus()).toBe('owned');
  });
});

describe('refreshOwnership', () => {
  beforeEach(() => buyPack(services, pack));

  it('revokes a pack that the store no longer lists', async () => {
    services.billing.updateState({ ownedProductIds: [] });
    await refreshOwnership(services);
    expect(await readPackStatus()).toBe('revoked');
  });

  it('keeps the cache when the store is unreachable', async () => {
    services.billing.updateState({ ownedProductIds: [], isReachable: false });
    await refreshOwnership(services);
    expect(await readPackStatus()).toBe('owned');
  });

  it('keeps the cache when the store does not respond within 10 seconds', async () => {
    jest.spyOn(services.billing, 'getOwnedProductIds').mockReturnValue(new Promise(() => {}));
    await Promise.all([refreshOwnership(services), jest.advanceTimersByTimeAsync(10_000)]);
    expect(await readPackStatus()).toBe('owned');
  });
});

it('restores packs that were bought on another device', async () => {
  services.billing.updateState({ restorableProductIds: PRODUCT_IDS });
  expect(await restorePacks(services)).toBe(2);
  expect(await readPackStatus()).toBe('owned');
});

it('refreshes ownership after a redemption', async () => {
  await redeemCode(services);
  expect(await readPackStatus()).toBe('owned');
});

it.each([
  [restorePacks, 'learn.premium.restoreFailed'],
  [redeemCode, 'learn.premium.outcomes.unreachable'],
])('rejects %p with %s when the store is unreachable', async (command, messageKey) => {
  services.billing.updateState({ isReachable: false });
  await expect(command(services)).rejects.toMatchObject({ messageKey });
});
