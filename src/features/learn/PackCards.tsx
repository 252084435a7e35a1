import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PackCard, PackHeroCard } from '@/components/learn/PackCard';
import { getPackStatus, type Ownership } from '@/lib/learn/ownership';
import { PACKS } from '@/lib/learn/packs';
import type { PackPrices } from '@/state/purchases';
import { Column } from '@/ui/Layout';

import { getPremiumHref } from './premiumRoute';

interface PackCardsProps {
  ownership: Ownership;
  prices: PackPrices;
}

/** Highlights the first pack that is not owned. */
export function PackCards({ ownership, prices }: PackCardsProps): ReactNode {
  const highlightedPack = PACKS.find((pack) => getPackStatus(ownership, pack) !== 'owned');
  return (
    <Column gap="betweenCards">
      {PACKS.map((pack) => {
        const CardComponent = pack === highlightedPack ? PackHeroCard : PackCard;
        return (
          <CardComponent
            key={pack.id}
            pack={pack}
            status={getPackStatus(ownership, pack)}
            price={prices.findPrice(pack)}
            onPress={() => router.push(getPremiumHref(pack))}
          />
        );
      })}
    </Column>
  );
}
