import { type ReactNode, useState } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from '@/i18n/i18n';
import type { Ownership } from '@/lib/learn/ownership';
import { useOwnership, usePackPrices } from '@/state/purchases';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/form/SearchField';
import { TabHeader } from '@/ui/screen/Header';
import { ListScreen } from '@/ui/screen/ListScreen';

import { LearnListRow } from './LearnListRow';
import { buildLearnRows, LEARN_FILTERS, type LearnFilter } from './learnRows';

/** Each keystroke replaces the rows, so few are rendered outside the viewport. */
const SEARCH_DRAW_DISTANCE = 80;

const FILTER_OPTIONS = LEARN_FILTERS.map((value) => ({
  value,
  label: t(`learn.filters.${value}`),
}));

function LearnHeader(): ReactNode {
  return <TabHeader title={t('learn.title')} overline={t('learn.overline')} />;
}

function LearnList({ ownership }: { ownership: Ownership }): ReactNode {
  const prices = usePackPrices();
  const [selectedFilter, setSelectedFilter] = useState<LearnFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const filter = query === '' ? selectedFilter : 'glossary';
  const rows = buildLearnRows(filter, query);

  function handleSelectFilter(nextFilter: LearnFilter): void {
    setSearchText('');
    setSelectedFilter(nextFilter);
  }

  return (
    <ListScreen
      header={
        <>
          <LearnHeader />
          <SearchField
            label={t('learn.glossary.search')}
            value={searchText}
            onChange={setSearchText}
          />
          {query === '' && (
            <ChipGroup
              label={t('learn.filter')}
              layout="scroll"
              options={FILTER_OPTIONS}
              value={filter}
              onChange={handleSelectFilter}
            />
          )}
        </>
      }
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => (
        <LearnListRow
          row={item}
          ownership={ownership}
          prices={prices}
          onSelectFilter={handleSelectFilter}
        />
      )}
      scrollResetKey={`${filter}:${query}`}
      drawDistance={query === '' ? undefined : SEARCH_DRAW_DISTANCE}
      tabIndex={0}
      ListEmptyComponent={
        <EmptyState
          illustration="jar"
          title={t('learn.glossary.noMatch.title')}
          message={t('learn.glossary.noMatch.message')}
        >
          <Button
            label={t('learn.glossary.noMatch.action')}
            onPress={() => handleSelectFilter('glossary')}
          />
        </EmptyState>
      }
    />
  );
}

export function LearnScreen(): ReactNode {
  const query = useOwnership();
  return (
    <QueryBoundary query={query} header={<LearnHeader />}>
      {(ownership) => <LearnList ownership={ownership} />}
    </QueryBoundary>
  );
}
