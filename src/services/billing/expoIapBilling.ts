// Billing through StoreKit and Google Play. Every product is a non-consumable.
import {
  ErrorCode,
  type ExpoPurchaseError,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  openRedeemOfferCode,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/lib/serialQueue';

import type { Billing, CheckoutOutcome } from './billing';

const OUTCOMES_BY_ERROR_CODE = new Map<unknown, CheckoutOutcome>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.NetworkError, 'unreachable'],
  [ErrorCode.ServiceDisconnected, 'unreachable'],
  [ErrorCode.ServiceError, 'unreachable'],
  [ErrorCode.ServiceTimeout, 'unreachable'],
]);

function getErrorOutcome(error: { code?: unknown }): CheckoutOutcome {
  return OUTCOMES_BY_ERROR_CODE.get(error.code) ?? 'refused';
}

/** Android can omit the product. iOS also emits errors that belong to no purchase. */
function isErrorForProduct(error: ExpoPurchaseError, productId: string): boolean {
  return error.productId ? error.productId === productId : Platform.OS === 'android';
}

function isOwned(purchase: Purchase): boolean {
  const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.purchaseState === 'purchased' && !isRevoked;
}

function getPurchaseOutcome(purchase: Purchase): CheckoutOutcome {
  if (isOwned(purchase)) return 'purchased';
  return purchase.purchaseState === 'pending' ? 'pending' : 'refused';
}

/** Google refunds a purchase that stays unfinished for three days, and iOS replays it. */
function finishPurchase(purchase: Purchase): void {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (purchase.purchaseState !== 'purchased' || isAcknowledged) return;
  // After a failure the store still lists the purchase, so the next query finishes it.
  finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

/**
 * Resolves with the first outcome for `productId`, from an event or from the request itself. iOS
 * emits no event when it returns the existing transaction of a product that is already owned.
 */
function requestOutcome(productId: string): Promise<CheckoutOutcome> {
  const subscriptions: { remove: () => void }[] = [];

  return new Promise<CheckoutOutcome>((resolve) => {
    function handlePurchase(purchase: Purchase): void {
      if (purchase.productId === productId) resolve(getPurchaseOutcome(purchase));
    }

    subscriptions.push(
      purchaseUpdatedListener(handlePurchase),
      purchaseErrorListener((error) => {
        if (isErrorForProduct(error, productId)) resolve(getErrorOutcome(error));
      }),
    );
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: productId }, google: { skus: [productId] } },
    }).then(
      (result) => [result ?? []].flat().forEach(handlePurchase),
      (error) => resolve(getErrorOutcome(error)),
    );
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/** Connects on first use, so a notification button that runs the app headless opens no connection. */
export function createExpoIapBilling(): Billing {
  const listeners = new Set<(productId: string) => void>();
  // In call order, so that an older list of purchases never replaces a newer one.
  const enqueueQuery = createSerialQueue();
  let isListening = false;
  let connection: Promise<boolean> | undefined;
  let requestedProductId: string | undefined;

  function handlePurchaseUpdate(purchase: Purchase): void {
    finishPurchase(purchase);
    if (isOwned(purchase) && purchase.productId !== requestedProductId) {
      listeners.forEach((listener) => listener(purchase.productId));
    }
  }

  /** After any failure, the next call connects again. */
  async function callStore<Result>(request: () => Promise<Result>): Promise<Result> {
    // The listener comes first, because connecting replays unfinished purchases.
    if (!isListening) purchaseUpdatedListener(handlePurchaseUpdate);
    isListening = true;
    try {
      connection ??= initConnection();
      if (!(await connection)) throw new Error('initConnection returned false');
      return await request();
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  async function listOwnedPurchases(): Promise<Purchase[]> {
    const purchases = await enqueueQuery(() => callStore(() => getAvailablePurchases()));
    purchases.forEach(finishPurchase);
    return purchases.filter(isOwned);
  }

  return {
    async getProducts(productIds) {
      const products = await callStore(() => fetchProducts({ skus: productIds, type: 'in-app' }));
      return (products ?? []).map(({ id, title, displayPrice }) => ({
        productId: id,
        title,
        displayPrice,
      }));
    },
    async buyProduct(productId) {
      requestedProductId = productId;
      try {
        return await callStore(() => requestOutcome(productId));
      } catch {
        return 'unreachable';
      } finally {
        requestedProductId = undefined;
      }
    },
    restorePurchases: () => callStore(restorePurchases),
    async redeemCode() {
      await callStore(openRedeemOfferCode);
    },
    async getOwnedProductIds() {
      return (await listOwnedPurchases()).map((purchase) => purchase.productId);
    },
    async getPurchaseProof(productId) {
      const purchases = await listOwnedPurchases();
      const token = purchases.find((purchase) => purchase.productId === productId)?.purchaseToken;
      if (!token) return undefined;
      return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token };
    },
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
