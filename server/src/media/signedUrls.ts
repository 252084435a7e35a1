import type { Dependencies } from '../dependencies.js';
import { computeHmac, isSameHash } from '../hashing.js';
import { ApiError } from '../http/errors.js';
import { signatureQuerySchema, type MediaUrl } from './schemas.js';

// A player sends range requests throughout playback, also after a long pause.
const URL_LIFETIME_SEC = 60 * 60;

/** The URL is relative, so it depends on neither the Host header nor the proxy's address. */
export function createSignedUrl({ secret, clock }: Dependencies, fileName: string): MediaUrl {
  const expiresAtSec = Math.floor(clock.getCurrentTime().getTime() / 1000) + URL_LIFETIME_SEC;
  const expires = String(expiresAtSec);
  const signature = computeHmac(secret, 'media-url', fileName, expires);
  return {
    url: `/media/files/${fileName}?expires=${expires}&signature=${signature}`,
    expiresAt: new Date(expiresAtSec * 1000).toISOString(),
  };
}

export function assertValidSignature(
  { secret, clock }: Dependencies,
  fileName: string,
  query: unknown,
): void {
  const result = signatureQuerySchema.safeParse(query);
  if (!result.success) {
    throw new ApiError('media_url_invalid', 'expires and signature are each required once');
  }
  const { expires, signature } = result.data;
  if (!isSameHash(signature, computeHmac(secret, 'media-url', fileName, expires))) {
    throw new ApiError('media_url_invalid', 'signature does not match fileName and expires');
  }
  if (Number(expires) * 1000 <= clock.getCurrentTime().getTime()) {
    throw new ApiError('media_url_invalid', 'expires is in the past');
  }
}
