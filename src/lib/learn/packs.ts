import packsJson from '@/data/packs.json';

export interface Pack {
  id: string;
  title: string;
  topic: 'pizza' | 'sourdough';
  /** The same in both stores. */
  productId: string;
  contentVersion: number;
  tagline: string;
  description: string;
}

// Narrowed without zod, which would load at launch. The content test validates the file.
export const PACKS: readonly Pack[] = packsJson.map((pack) => ({
  ...pack,
  topic: pack.topic === 'pizza' ? 'pizza' : 'sourdough',
}));

export const PRODUCT_IDS = PACKS.map((pack) => pack.productId);

export function findPack(packId: string | undefined): Pack | undefined {
  return PACKS.find((pack) => pack.id === packId);
}
