import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { calculateBakersPct, DEFAULT_HYDRATION_PCT } from '@/lib/formula';
import { hasOwnHydration } from '@/lib/recipe';
import { spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { type EntryMode, useRecipeForm } from '../form/formValues';
import { useFormulaPreview } from '../FormulaPreview';

/** The row's preferment, its role and the amount that is not being typed: "Levain · Flour · 12%". */
function useSummaryText(index: number, entryMode: EntryMode): string {
  const { formatPercent, formatWeight } = useFormatter();
  const { ingredients, formula } = useFormulaPreview();
  const { control } = useRecipeForm();
  const stages = useWatch({ control, name: 'stages' });
  const ingredient = ingredients[index];
  if (!ingredient) return '';

  const { role, grams, hydrationPct = DEFAULT_HYDRATION_PCT, isExcludedFromDough } = ingredient;
  const roleName = t(isExcludedFromDough ? 'editor.excludedShort' : `editor.roles.${role}`);
  const bakersPct = calculateBakersPct(grams, formula.totalFlourGrams);
  const otherAmount =
    entryMode === 'percent'
      ? formatWeight(grams)
      : bakersPct !== undefined && formatPercent(bakersPct);
  const preferment = stages.find(
    ({ kind, rowId }) => kind === 'preferment' && rowId === ingredient.stageId,
  );
  return joinDetails(
    preferment?.title,
    hasOwnHydration(role)
      ? t('editor.roleAtHydration', { role: roleName, pct: formatPercent(hydrationPct) })
      : roleName,
    grams > 0 && otherAmount,
  );
}

interface IngredientSummaryProps {
  index: number;
  name: string;
  entryMode: EntryMode;
  isExpanded: boolean;
  onPress: () => void;
}

/** The line under an ingredient's name, which opens its details, as the row's menu also does. */
export function IngredientSummary({
  index,
  name,
  entryMode,
  isExpanded,
  onPress,
}: IngredientSummaryProps): ReactNode {
  const summary = useSummaryText(index, entryMode);
  return (
    <Touchable
      aria-label={t('editor.ingredientDetails', { name, summary })}
      aria-expanded={isExpanded}
      isRepeatable
      hitSlop={{ bottom: spacing.sm }}
      onPress={onPress}
      style={styles.summary}
    >
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {summary}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 24 },
  text: { flexShrink: 1 },
});
