import { getTimeAfter, NOW } from '@test/clock';

import {
  addOwnedProduct,
  addPendingPurchase,
  EMPTY_OWNERSHIP,
  findLockedPack,
  getPackStatus,
  replaceOwnedProducts,
} from './ownership';
import { PACKS } from './packs';

const [pack, otherPack] = PACKS;
const owned = addOwnedProduct(EMPTY_OWNERSHIP, pack.productId, NOW);
const pending = addPendingPurchase(EMPTY_OWNERSHIP, pack.productId, NOW);
const revoked = replaceOwnedProducts(owned, [], NOW);

it.each([
  ['available', EMPTY_OWNERSHIP],
  ['pending', pending],
  ['revoked', revoked],
])('locks a pack whose status is %s', (expectedStatus, ownership) => {
  expect(getPackStatus(ownership, pack)).toBe(expectedStatus);
  expect(findLockedPack(ownership, pack.id)).toBe(pack);
});

it('unlocks only the owned pack', () => {
  expect(findLockedPack(owned, pack.id)).toBeUndefined();
  expect(findLockedPack(owned, otherPack.id)).toBe(otherPack);
});

it('does not lock an item without a pack', () => {
  expect(findLockedPack(EMPTY_OWNERSHIP, undefined)).toBeUndefined();
});

it.each([
  ['owned', owned],
  ['pending', pending],
  ['revoked', revoked],
])('leaves one owned entry when the store lists a product that was %s', (_status, ownership) => {
  expect(addOwnedProduct(ownership, pack.productId, NOW)).toEqual(owned);
});

it('keeps a revocation across refreshes', () => {
  expect(replaceOwnedProducts(revoked, [], NOW)).toEqual(revoked);
});

it.each([
  [1439, 'pending'],
  [1440, 'available'],
])('reports an unapproved purchase after %i minutes as %s', (minutes, expectedStatus) => {
  const ownership = replaceOwnedProducts(pending, [], getTimeAfter(minutes));
  expect(getPackStatus(ownership, pack)).toBe(expectedStatus);
});
