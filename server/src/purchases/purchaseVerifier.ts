// The interface that the stores' verifiers implement.

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'com.loafwright.app';
export const PLATFORMS = ['ios', 'android'] as const;
export const PRODUCT_IDS = ['pack_artisan_pizza', 'pack_sourdough_breads'] as const;

/** Shorter than the app's 10 s request timeout, so that the app receives the error response. */
export const STORE_TIMEOUT_MS = 7000;

type Platform = (typeof PLATFORMS)[number];
export type ProductId = (typeof PRODUCT_IDS)[number];

interface PurchaseProof {
  platform: Platform;
  token: string;
  productId: ProductId;
}

export interface PurchaseVerifier {
  /**
   * Resolves to whether `token` is a completed, unrevoked purchase of `productId`.
   * Rejects if the store cannot be queried, with an error that does not contain `token`.
   */
  verifyPurchase(proof: PurchaseProof): Promise<boolean>;
}
