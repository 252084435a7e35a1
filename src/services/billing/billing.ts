import type { PurchaseProof } from '../api/api';

export interface StoreProduct {
  productId: string;
  title: string;
  /** Formatted by the store, in the currency of the store account. */
  displayPrice: string;
}

export type CheckoutOutcome =
  'purchased' | 'cancelled' | 'refused' | 'pending' | 'alreadyOwned' | 'unreachable';

/** The store's billing. Every request except `buyProduct` rejects when the store is unreachable. */
export interface Billing {
  /** Omits the products that the store does not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  buyProduct(productId: string): Promise<CheckoutOutcome>;
  /** Synchronizes the device with the store account, which can ask for its password. */
  restorePurchases(): Promise<void>;
  /** Opens the store's redemption flow. It can resolve before the baker has entered a code. */
  redeemCode(): Promise<void>;
  /** Concurrent calls resolve in call order. */
  getOwnedProductIds(): Promise<string[]>;
  /** Returns undefined for a product that is not owned. */
  getPurchaseProof(productId: string): Promise<PurchaseProof | undefined>;
  /** Reports purchases that complete outside `buyProduct`. Returns a function that unsubscribes. */
  subscribeToPurchases(listener: (productId: string) => void): () => void;
}
