import { type ReactNode, useState } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { CATEGORIES, type Category } from '@/lib/recipe';
import { useCurrentMinute } from '@/state/clock';
import { useRecipeSearch } from '@/state/recipes';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/form/SearchField';
import { TabHeader } from '@/ui/screen/Header';
import { ListScreen } from '@/ui/screen/ListScreen';
import { Screen } from '@/ui/screen/Screen';

import { AddRecipeButton } from './AddRecipeButton';
import { EmptyRecipeBook } from './EmptyRecipeBook';
import { RecipeSummaryCard } from './RecipeSummaryCard';

const PAGE_SIZE = 16;

const CATEGORY_OPTIONS = [
  { value: undefined, label: t('recipes.allCategories') },
  ...CATEGORIES.map((value) => ({ value, label: t(`recipes.categories.${value}`) })),
];

export function RecipeListScreen(): ReactNode {
  const { formatNumber } = useFormatter();
  const now = useCurrentMinute();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Category>();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useRecipeSearch({ query: searchText, category }, limit);

  const count = query.data?.totalCount ?? 0;
  const overline =
    count === 0
      ? t('recipes.emptyOverline')
      : t('recipes.count', { count, formattedCount: formatNumber(count) });
  const header = <TabHeader title={t('recipes.title')} overline={overline} />;

  function handleClearFilter(): void {
    setSearchText('');
    setCategory(undefined);
  }

  return (
    <QueryBoundary query={query} header={header}>
      {({ summaries, totalCount }) =>
        totalCount === 0 ? (
          <Screen header={header}>
            <EmptyRecipeBook />
          </Screen>
        ) : (
          <ListScreen
            header={
              <>
                {header}
                <SearchField
                  label={t('recipes.search')}
                  value={searchText}
                  onChange={setSearchText}
                />
                <ChipGroup
                  label={t('recipes.category')}
                  layout="scroll"
                  options={CATEGORY_OPTIONS}
                  value={category}
                  onChange={setCategory}
                />
              </>
            }
            floatingButton={summaries.length > 0 && <AddRecipeButton />}
            data={summaries}
            keyExtractor={(summary) => summary.id}
            renderItem={({ item }) => <RecipeSummaryCard summary={item} now={now} />}
            scrollResetKey={`${category}:${searchText}`}
            onEndReached={() => setLimit(summaries.length < limit ? limit : 2 * limit)}
            ListEmptyComponent={
              <EmptyState
                illustration="baguette"
                title={t('recipes.noMatch.title')}
                message={t('recipes.noMatch.message')}
              >
                <Button label={t('recipes.noMatch.action')} onPress={handleClearFilter} />
              </EmptyState>
            }
          />
        )
      }
    </QueryBoundary>
  );
}
