import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import type { Ownership } from '@/lib/learn/ownership';
import type { PackPrices } from '@/state/purchases';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';

import { GlossaryCard } from './GlossaryCard';
import { GuidedRecipeCard } from './GuidedRecipeCard';
import type { LearnFilter, LearnRow } from './learnRows';
import { LessonCards } from './LessonCards';
import { PackCards } from './PackCards';

interface LearnListRowProps {
  row: LearnRow;
  ownership: Ownership;
  prices: PackPrices;
  onSelectFilter: (filter: LearnFilter) => void;
}

export function LearnListRow({
  row,
  ownership,
  prices,
  onSelectFilter,
}: LearnListRowProps): ReactNode {
  switch (row.type) {
    case 'lessons':
      return <LessonCards lessons={row.lessons} ownership={ownership} />;
    case 'packs':
      return <PackCards ownership={ownership} prices={prices} />;
    case 'recipe':
      return <GuidedRecipeCard recipe={row.recipe} ownership={ownership} />;
    case 'term':
      return <GlossaryCard entry={row.entry} />;
    case 'heading': {
      const { title, targetFilter } = row;
      const seeAllButton = targetFilter && (
        <Button
          variant="link"
          size="minimum"
          label={t('learn.seeAll')}
          aria-label={t('learn.seeAllLabel', { section: title })}
          onPress={() => onSelectFilter(targetFilter)}
        />
      );
      return <Section title={title} accessory={seeAllButton} />;
    }
  }
}
