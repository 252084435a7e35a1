import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

/** Separates the uses of the one secret, so that a hash made for one is invalid for another. */
type HmacPurpose = 'email' | 'sign-in-code' | 'rate-limit' | 'media-url';

export function computeHmac(secret: string, purpose: HmacPurpose, ...values: string[]): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
}

export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}

/** Compares in constant time. */
export function isSameHash(actualHash: string, expectedHash: string): boolean {
  const actual = Buffer.from(actualHash);
  const expected = Buffer.from(expectedHash);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
