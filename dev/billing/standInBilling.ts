// A store with fixed prices, for the dev entry and for Jest. The dev server accepts its tokens.
import { PACKS, PRODUCT_IDS } from '@/lib/learn/packs';
import type { Billing, CheckoutOutcome } from '@/services/billing/billing';

const STORAGE_KEY = 'dev.store';
const DISPLAY_PRICE = '$4.99';

interface StoreState {
  isReachable: boolean;
  /** The result of every purchase. A code is accepted only while this is `purchased`. */
  purchaseOutcome: CheckoutOutcome;
  ownedProductIds: string[];
  pendingProductIds: string[];
  /** Bought on another device, and listed on this one only after a restore. */
  restorableProductIds: string[];
}

export const INITIAL_STORE_STATE: StoreState = {
  isReachable: true,
  purchaseOutcome: 'purchased',
  ownedProductIds: [],
  pendingProductIds: [],
  restorableProductIds: [],
};

export interface StandInBilling extends Billing {
  updateState(changes: Partial<StoreState>): void;
  approvePendingPurchases(): void;
}

/** With `storage`, the store's state survives a reload. */
export function createStandInBilling(
  storage?: Pick<Storage, 'getItem' | 'setItem'>,
): StandInBilling {
  const listeners = new Set<(productId: string) => void>();
  let state: StoreState = {
    ...INITIAL_STORE_STATE,
    ...JSON.parse(storage?.getItem(STORAGE_KEY) ?? '{}'),
  };

  function updateState(changes: Partial<StoreState>): void {
    state = { ...state, ...changes };
    storage?.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  function assertReachable(): void {
    if (!state.isReachable) throw new Error('The stand-in store has isReachable set to false');
  }

  function grantProducts(productIds: string[]): void {
    updateState({ ownedProductIds: [...new Set([...state.ownedProductIds, ...productIds])] });
  }

  function completeExternalPurchase(productId: string): void {
    grantProducts([productId]);
    listeners.forEach((listener) => listener(productId));
  }

  return {
    updateState,
    approvePendingPurchases() {
      state.pendingProductIds.forEach(completeExternalPurchase);
      updateState({ pendingProductIds: [] });
    },
    async getProducts(productIds) {
      assertReachable();
      return PACKS.filter(({ productId }) => productIds.includes(productId)).map(
        ({ productId, title }) => ({ productId, title, displayPrice: DISPLAY_PRICE }),
      );
    },
    async buyProduct(productId) {
      const outcome = state.isReachable ? state.purchaseOutcome : 'unreachable';
      if (outcome === 'purchased' || outcome === 'alreadyOwned') grantProducts([productId]);
      if (outcome === 'pending') {
        updateState({ pendingProductIds: [...state.pendingProductIds, productId] });
      }
      return outcome;
    },
    async restorePurchases() {
      assertReachable();
      grantProducts(state.restorableProductIds);
      updateState({ restorableProductIds: [] });
    },
    async redeemCode() {
      assertReachable();
      const productId = PRODUCT_IDS.find((id) => !state.ownedProductIds.includes(id));
      if (productId && state.purchaseOutcome === 'purchased') completeExternalPurchase(productId);
    },
    async getOwnedProductIds() {
      assertReachable();
      return state.ownedProductIds;
    },
    async getPurchaseProof(productId) {
      assertReachable();
      if (!state.ownedProductIds.includes(productId)) return undefined;
      return { platform: 'android', token: `dev-purchase:${productId}` };
    },
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
