import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';

import { PackCard, PackHeroCard } from '@/components/learn/PackCard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from '@/i18n/i18n';
import { getPackStatus, type Ownership } from '@/lib/learn/ownership';
import { findPack, type Pack, PACKS } from '@/lib/learn/packs';
import { useOwnership, usePackPrices } from '@/state/purchases';
import { ChipGroup } from '@/ui/ChipGroup';
import { StackHeader } from '@/ui/screen/Header';
import { Screen, type ScreenScrollView } from '@/ui/screen/Screen';
import { NotFoundScreen } from '@/ui/screen/StatusScreens';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { PackContents } from './PackContents';
import { PurchaseActions } from './PurchaseActions';
import { PurchaseNotice } from './PurchaseNotice';

const PACK_OPTIONS = PACKS.map(({ id, title }) => ({ value: id, label: title }));

function PackDetail({ pack, ownership }: { pack: Pack; ownership: Ownership }): ReactNode {
  const scrollRef = useRef<ScreenScrollView>(null);
  const { findPrice, isLoading, refetch } = usePackPrices();
  const status = getPackStatus(ownership, pack);
  const isOwned = status === 'owned';
  const price = findPrice(pack);

  function handleSelectPack(packId: string): void {
    router.setParams({ packId });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<StackHeader title={t('learn.premium.title')} />}
      footer={
        <PurchaseActions
          pack={pack}
          isOwned={isOwned}
          price={price}
          isPriceLoading={price === undefined && isLoading}
        />
      }
    >
      <ChipGroup
        label={t('learn.packs')}
        layout="scroll"
        options={PACK_OPTIONS}
        value={pack.id}
        onChange={handleSelectPack}
      />
      <PackHeroCard pack={pack} status={status} price={price} />
      <PurchaseNotice
        status={status}
        isStoreUnavailable={price === undefined && !isLoading}
        onRetry={refetch}
      />
      <Text>{pack.description}</Text>
      {!isOwned && (
        <Text variant="bodyBold" color="premium">
          {t('learn.premium.terms')}
        </Text>
      )}
      <PackContents packId={pack.id} isOwned={isOwned} />
      <Section title={t('learn.premium.morePacks')}>
        {PACKS.filter(({ id }) => id !== pack.id).map((otherPack) => (
          <PackCard
            key={otherPack.id}
            pack={otherPack}
            status={getPackStatus(ownership, otherPack)}
            price={findPrice(otherPack)}
            onPress={() => handleSelectPack(otherPack.id)}
          />
        ))}
      </Section>
    </Screen>
  );
}

/** Sells a locked pack, and is the index of an owned one. `packId` defaults to the first pack. */
export function PremiumScreen(): ReactNode {
  const { packId = PACKS[0]?.id } = useLocalSearchParams<{ packId?: string }>();
  const query = useOwnership();
  const pack = findPack(packId);
  if (!pack) return <NotFoundScreen />;
  return (
    <QueryBoundary query={query}>
      {(ownership) => <PackDetail pack={pack} ownership={ownership} />}
    </QueryBoundary>
  );
}
