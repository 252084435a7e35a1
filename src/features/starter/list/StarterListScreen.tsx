import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AlertBanner } from '@/components/AlertBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { getNextFeedingAt, sortByNextFeeding, type StarterOverview } from '@/lib/starter/status';
import { useStarterOverviews } from '@/state/starters';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Column } from '@/ui/Layout';
import { TabHeader } from '@/ui/screen/Header';
import { ListScreen } from '@/ui/screen/ListScreen';

import { useStatusTime } from '../useStatusTime';
import { ArchivedStarters } from './ArchivedStarters';
import { OverdueStarterCard, StarterSummaryCard } from './StarterSummaryCard';

function openNewStarter(): void {
  router.push('/starters/new');
}

function Header({
  count = 0,
  overdueCount = 0,
}: {
  count?: number;
  overdueCount?: number;
}): ReactNode {
  const summary = joinDetails(
    t('starter.count', { count }),
    overdueCount > 0 && t('starter.overdueCount', { count: overdueCount }),
  );
  return (
    <TabHeader
      title={t('starter.title')}
      overline={count > 0 ? summary : t('starter.emptyOverline')}
    />
  );
}

function NoStarters(): ReactNode {
  return (
    <EmptyState
      tone="accent"
      illustration="jar"
      title={t('starter.empty.title')}
      message={t('starter.empty.message')}
    >
      <Button variant="inverse" icon="add" label={t('starter.create')} onPress={openNewStarter} />
      <Button label={t('starter.empty.guide')} onPress={() => router.push('/starters/tips')} />
    </EmptyState>
  );
}

/** The empty column makes the gap appear only while the banner renders something. */
function SpacedAlertBanner(): ReactNode {
  return (
    <Column gap="betweenCards">
      <AlertBanner />
      <Column />
    </Column>
  );
}

function StarterList({ overviews }: { overviews: StarterOverview[] }): ReactNode {
  const now = useStatusTime(overviews);
  const activeOverviews = sortByNextFeeding(overviews.filter(({ starter }) => !starter.isArchived));
  const archivedStarters = overviews
    .map(({ starter }) => starter)
    .filter(({ isArchived }) => isArchived);
  const overdueOverviews = activeOverviews.filter((overview) => getNextFeedingAt(overview) <= now);
  const hasStarters = activeOverviews.length > 0;

  return (
    <ListScreen
      header={<Header count={activeOverviews.length} overdueCount={overdueOverviews.length} />}
      floatingButton={
        hasStarters && (
          <IconButton
            variant="floating"
            icon="add"
            label={t('starter.create')}
            onPress={openNewStarter}
          />
        )
      }
      data={activeOverviews}
      keyExtractor={({ starter }) => starter.id}
      renderItem={({ item, index }) => {
        const ItemCard = item === overdueOverviews[0] ? OverdueStarterCard : StarterSummaryCard;
        // Feeding reorders the list. The key remounts a moved card, whose button then ignores the
        // second half of a double tap.
        return <ItemCard key={index} overview={item} now={now} />;
      }}
      ListHeaderComponent={hasStarters ? SpacedAlertBanner : undefined}
      ListEmptyComponent={NoStarters}
      ListFooterComponent={<ArchivedStarters starters={archivedStarters} now={now} />}
      ListFooterComponentStyle={{ paddingTop: spacing.betweenCards }}
    />
  );
}

export function StarterListScreen(): ReactNode {
  const query = useStarterOverviews();
  return (
    <QueryBoundary query={query} header={<Header />}>
      {(overviews) => <StarterList overviews={overviews} />}
    </QueryBoundary>
  );
}
