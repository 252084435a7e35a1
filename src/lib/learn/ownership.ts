// The device's cache of what the store last reported.
import { MS_PER_DAY } from '../time';
import { findPack, type Pack } from './packs';

/** A declined approval emits no event, so a pending purchase expires with Apple's request. */
const PENDING_TIMEOUT_MS = MS_PER_DAY;

export interface Ownership {
  ownedProductIds: string[];
  /** Owned earlier and no longer listed by the store, for example after a refund. */
  revokedProductIds: string[];
  pendingPurchases: { productId: string; requestedAt: number }[];
}

export type PackStatus = 'owned' | 'pending' | 'revoked' | 'available';

export const EMPTY_OWNERSHIP: Ownership = {
  ownedProductIds: [],
  revokedProductIds: [],
  pendingPurchases: [],
};

export function getPackStatus(ownership: Ownership, { productId }: Pack): PackStatus {
  const { ownedProductIds, pendingPurchases, revokedProductIds } = ownership;
  if (ownedProductIds.includes(productId)) return 'owned';
  if (pendingPurchases.some((purchase) => purchase.productId === productId)) return 'pending';
  return revokedProductIds.includes(productId) ? 'revoked' : 'available';
}

/** Returns the pack to buy before an item opens, or undefined when the item is free or owned. */
export function findLockedPack(ownership: Ownership, packId: string | undefined): Pack | undefined {
  const pack = findPack(packId);
  return pack && getPackStatus(ownership, pack) !== 'owned' ? pack : undefined;
}

/** `ownedProductIds` is the store's complete list. */
export function replaceOwnedProducts(
  ownership: Ownership,
  ownedProductIds: string[],
  now: number,
): Ownership {
  return {
    ownedProductIds: [...new Set(ownedProductIds)],
    revokedProductIds: [...ownership.revokedProductIds, ...ownership.ownedProductIds].filter(
      (productId) => !ownedProductIds.includes(productId),
    ),
    pendingPurchases: ownership.pendingPurchases.filter(
      ({ productId, requestedAt }) =>
        !ownedProductIds.includes(productId) && now - requestedAt < PENDING_TIMEOUT_MS,
    ),
  };
}

export function addOwnedProduct(ownership: Ownership, productId: string, now: number): Ownership {
  return replaceOwnedProducts(ownership, [...ownership.ownedProductIds, productId], now);
}

export function addPendingPurchase(
  ownership: Ownership,
  productId: string,
  now: number,
): Ownership {
  return {
    ...ownership,
    pendingPurchases: [...ownership.pendingPurchases, { productId, requestedAt: now }],
  };
}
