import { type ReactNode, useState } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { type RecipeSummary, useRecipeSearch } from '@/state/recipes';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { ListCard } from '@/ui/Card';
import { SearchField } from '@/ui/form/SearchField';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

const PAGE_SIZE = 8;

/** A searchable list of the baker's recipes, for use inside a Screen or a Sheet. */
export function RecipePicker({
  onSelect,
}: {
  onSelect: (summary: RecipeSummary) => void;
}): ReactNode {
  const { formatPercent } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { data, isError, refetch } = useRecipeSearch({ query: searchText }, visibleCount + 1);

  if (isError) {
    return (
      <Callout
        tone="danger"
        title={t('common.loadError.title')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!data) return null;
  if (data.totalCount === 0) {
    return (
      <Callout
        tone="accent"
        icon="book-outline"
        title={t('recipes.empty.title')}
        message={t('recipes.empty.message')}
      />
    );
  }

  return (
    <>
      <SearchField label={t('recipes.search')} value={searchText} onChange={setSearchText} />
      {data.summaries.length === 0 ? (
        <Text color="textSecondary">{t('recipes.noMatch.title')}</Text>
      ) : (
        <ListCard>
          {data.summaries.slice(0, visibleCount).map((summary) => (
            <ListRow
              key={summary.id}
              title={summary.name}
              subtitle={joinDetails(
                t(`recipes.categories.${summary.category}`),
                summary.hydrationPct !== undefined &&
                  summary.hydrationPct > 0 &&
                  formatPercent(summary.hydrationPct),
              )}
              onPress={() => onSelect(summary)}
            />
          ))}
          {data.summaries.length > visibleCount && (
            <Button
              variant="link"
              size="minimum"
              label={t('common.showMore')}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
