import type { Href } from 'expo-router';

import type { Pack } from '@/lib/learn/packs';

export function getPremiumHref(pack: Pack): Href {
  return { pathname: '/premium', params: { packId: pack.id } };
}
