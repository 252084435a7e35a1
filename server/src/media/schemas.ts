import { z } from 'zod';

import { PLATFORMS } from '../purchases/purchaseVerifier.js';

export const mediaParamsSchema = z.object({ mediaKey: z.string() });

export const purchaseHeadersSchema = z.object({
  'X-Purchase-Platform': z
    .enum(PLATFORMS)
    .optional()
    .meta({ description: 'The store of the purchase. Required for pack media.' }),
  'X-Purchase-Token': z.string().optional().meta({
    description: "Apple's signed transaction or Play's purchase token. Required for pack media.",
  }),
});

export const mediaUrlSchema = z
  .object({
    url: z.string().meta({
      description: "A path and query that start with `/`. Append it to the API's base address.",
    }),
    expiresAt: z.iso.datetime(),
  })
  .meta({ id: 'MediaUrl' });

export const fileParamsSchema = z.object({ fileName: z.string() });

export const signatureQuerySchema = z.object({
  expires: z.string().meta({ description: 'Unix time in seconds.' }),
  signature: z.string(),
});

export type PurchaseHeaders = z.infer<typeof purchaseHeadersSchema>;
export type MediaUrl = z.infer<typeof mediaUrlSchema>;
