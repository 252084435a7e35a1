// The media files on offer, read once from the media directory's manifest.json.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { z } from 'zod';

import { ApiError } from '../http/errors.js';
import { PRODUCT_IDS } from '../purchases/purchaseVerifier.js';

const mediaItemSchema = z.object({
  fileName: z.string().regex(/^\w[\w.-]*$/),
  contentType: z.string().min(1),
  /** null for free media. */
  productId: z.enum(PRODUCT_IDS).nullable(),
});

const manifestSchema = z.record(z.string(), mediaItemSchema);

type MediaItem = z.infer<typeof mediaItemSchema>;

export interface MediaCatalog {
  directory: string;
  itemsByKey: ReadonlyMap<string, MediaItem>;
}

export async function loadMediaCatalog(directory: string): Promise<MediaCatalog> {
  const manifestJson = await readFile(resolve(directory, 'manifest.json'), 'utf8');
  const manifest = manifestSchema.parse(JSON.parse(manifestJson));
  return { directory, itemsByKey: new Map(Object.entries(manifest)) };
}

export function getItemByKey(catalog: MediaCatalog, mediaKey: string): MediaItem {
  const item = catalog.itemsByKey.get(mediaKey);
  if (!item) {
    throw new ApiError('not_found', 'mediaKey is not in the manifest');
  }
  return item;
}

export function getItemByFileName(catalog: MediaCatalog, fileName: string): MediaItem {
  const item = [...catalog.itemsByKey.values()].find((entry) => entry.fileName === fileName);
  if (!item) {
    throw new ApiError('not_found', 'fileName is not in the manifest');
  }
  return item;
}
