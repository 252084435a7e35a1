// Grants access to pack media on the store's proof of purchase.
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { ProductId } from '../purchases/purchaseVerifier.js';
import type { PurchaseHeaders } from './schemas.js';

interface OwnershipRequest {
  productId: ProductId;
  headers: PurchaseHeaders;
  clientAddress: string;
}

export async function assertPackOwned(
  { purchaseVerifier, rateLimiter }: Dependencies,
  { productId, headers, clientAddress }: OwnershipRequest,
): Promise<void> {
  const { 'X-Purchase-Platform': platform, 'X-Purchase-Token': token } = headers;
  if (!platform || !token) {
    throw new ApiError(
      'pack_not_owned',
      `${productId} requires X-Purchase-Platform and X-Purchase-Token`,
    );
  }

  // Each verification uses the store's API quota.
  await rateLimiter.enforceLimit('purchaseChecksPerAddress', clientAddress);

  const isOwned = await purchaseVerifier
    .verifyPurchase({ platform, token, productId })
    .catch((error: unknown) => {
      throw new ApiError('store_unavailable', `The ${platform} store request failed`, {
        cause: error,
      });
    });
  if (!isOwned) {
    throw new ApiError('pack_not_owned', `X-Purchase-Token is not a purchase of ${productId}`);
  }
}
