import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { t } from '@/i18n/i18n';
import { spacing } from '@/theme/tokens';
import { Callout } from '@/ui/Callout';
import { PagedListCard } from '@/ui/PagedListCard';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { type RecipeValues, useRecipeForm } from '../form/formValues';

const MAX_PREVIEW_LINE_COUNT = 3;

interface UnparsedLinesProps {
  unparsedLines: readonly string[];
}

/** Counts the rows that are still marked and the lines that were left out. */
export function PasteSummary({ unparsedLines }: UnparsedLinesProps): ReactNode {
  const { control } = useRecipeForm();
  const reviewCount = useWatch({
    control,
    compute: ({ ingredients, stages }: RecipeValues) =>
      [...ingredients, ...stages].filter((row) => row.review).length,
  });

  if (reviewCount === 0 && unparsedLines.length === 0) {
    return (
      <Callout tone="timer" icon="checkmark-circle-outline" title={t('paste.summary.ready')} />
    );
  }
  const sentences = [
    reviewCount > 0 && t('paste.summary.marked', { count: reviewCount }),
    unparsedLines.length > 0 && t('paste.summary.unparsed', { count: unparsedLines.length }),
  ];
  return (
    <Callout
      tone="accent"
      icon="eye-outline"
      title={t('paste.summary.title')}
      message={sentences.filter(Boolean).join('\n')}
    />
  );
}

export function UnparsedLinesSection({ unparsedLines }: UnparsedLinesProps): ReactNode {
  if (unparsedLines.length === 0) return null;
  return (
    <Section title={t('paste.unparsed.title')}>
      <Text variant="caption" color="textSecondary">
        {t('paste.unparsed.hint')}
      </Text>
      <PagedListCard
        items={[...unparsedLines.entries()]}
        renderItem={([index, line]) => (
          <Text
            key={index}
            numberOfLines={MAX_PREVIEW_LINE_COUNT}
            style={{ marginVertical: spacing.sm }}
          >
            {line}
          </Text>
        )}
      />
    </Section>
  );
}
