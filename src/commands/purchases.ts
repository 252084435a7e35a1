import { storedOwnership } from '@/db/repositories/ownership';
import {
  addOwnedProduct,
  addPendingPurchase,
  type Ownership,
  replaceOwnedProducts,
} from '@/lib/learn/ownership';
import { type Pack, PRODUCT_IDS } from '@/lib/learn/packs';
import type { CheckoutOutcome, StoreProduct } from '@/services/billing/billing';
import { runWithTimeout } from '@/services/runWithTimeout';

import { CommandError } from './commandError';
import type { Services } from './services';

function updateOwnership(
  { database }: Services,
  transition: (ownership: Ownership, now: number) => Ownership,
): Promise<void> {
  return database.write(async (tx) =>
    storedOwnership.update(tx, transition(await storedOwnership.read(tx), Date.now())),
  );
}

/** Replaces the cache with the store's list, and returns that list. */
async function syncOwnedProducts(services: Services): Promise<string[]> {
  const productIds = await runWithTimeout(() => services.billing.getOwnedProductIds());
  await updateOwnership(services, (ownership, now) =>
    replaceOwnedProducts(ownership, productIds, now),
  );
  return productIds;
}

/** Never rejects: after a failure, the cached ownership stays in effect. */
export async function refreshOwnership(services: Services): Promise<void> {
  await syncOwnedProducts(services).catch(() => undefined);
}

export function getPackProducts({ billing }: Services): Promise<StoreProduct[]> {
  return runWithTimeout(() => billing.getProducts(PRODUCT_IDS));
}

/** Unlocks a product that the store has confirmed, even if the refresh fails. */
export async function recordPurchase(services: Services, productId: string): Promise<void> {
  // Responses arrive in order, so no older list of products can follow this one.
  await refreshOwnership(services);
  await updateOwnership(services, (ownership, now) => addOwnedProduct(ownership, productId, now));
}

/** Only the store's list unlocks: an existing purchase that it omits has not been paid yet. */
function verifyAlreadyOwned(services: Services, productId: string): Promise<CheckoutOutcome> {
  return syncOwnedProducts(services).then(
    (ownedProductIds) => (ownedProductIds.includes(productId) ? 'alreadyOwned' : 'pending'),
    () => 'unreachable',
  );
}

export async function buyPack(services: Services, { productId }: Pack): Promise<CheckoutOutcome> {
  const storeOutcome = await services.billing.buyProduct(productId);
  const outcome =
    storeOutcome === 'alreadyOwned' ? await verifyAlreadyOwned(services, productId) : storeOutcome;
  if (outcome === 'purchased') await recordPurchase(services, productId);
  if (outcome === 'pending') {
    await updateOwnership(services, (ownership, now) =>
      addPendingPurchase(ownership, productId, now),
    );
  }
  return outcome;
}

/** Returns the number of packs that the store account owns. */
export async function restorePacks(services: Services): Promise<number> {
  try {
    await services.billing.restorePurchases();
    const ownedProductIds = await syncOwnedProducts(services);
    return PRODUCT_IDS.filter((productId) => ownedProductIds.includes(productId)).length;
  } catch (error) {
    throw new CommandError('learn.premium.restoreFailed', `restorePurchases failed: ${error}`);
  }
}

export async function redeemCode(services: Services): Promise<void> {
  try {
    await services.billing.redeemCode();
  } catch (error) {
    throw new CommandError('learn.premium.outcomes.unreachable', `redeemCode failed: ${error}`);
  }
  await refreshOwnership(services);
}
