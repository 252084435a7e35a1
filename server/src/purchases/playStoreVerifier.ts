import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { APPLICATION_ID, STORE_TIMEOUT_MS, type PurchaseVerifier } from './purchaseVerifier.js';

/** The other states are 1 (cancelled or refunded) and 2 (pending). */
const PURCHASED_STATE = 0;

/** Play's responses to a token that is malformed, unknown or for another product. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

// A failed OAuth exchange is also a 400, but its `error` is a string, so it does not match.
const apiErrorSchema = z.object({
  response: z.object({ status: z.number(), data: z.object({ error: z.object({}) }) }),
});

export function createPlayStoreVerifier(
  publisher: androidpublisher_v3.Androidpublisher,
): PurchaseVerifier {
  return {
    async verifyPurchase({ token, productId }) {
      try {
        const { data: purchase } = await publisher.purchases.products.get(
          { packageName: APPLICATION_ID, productId, token },
          { timeout: STORE_TIMEOUT_MS, retry: false },
        );
        // Play can omit productId from the response.
        const isSameProduct = (purchase.productId ?? productId) === productId;
        return isSameProduct && purchase.purchaseState === PURCHASED_STATE;
      } catch (error) {
        const status = apiErrorSchema.safeParse(error).data?.response.status;
        if (status !== undefined && INVALID_TOKEN_STATUSES.includes(status)) {
          return false;
        }
        // The original error quotes the URL with the token, so it is not kept as the cause.
        throw new Error(
          `Play Developer API request failed: ${status ?? 'network or authentication error'}`,
        );
      }
    },
  };
}
