// Accepts the purchase tokens of the app's billing stand-in.
import type { PurchaseVerifier } from '../src/purchases/purchaseVerifier.js';

export const standInVerifier: PurchaseVerifier = {
  verifyPurchase: ({ token, productId }) => Promise.resolve(token === `dev-purchase:${productId}`),
};
