import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { calculateBakersPct } from '@/lib/formula';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { FormNumberField } from '@/ui/form/FormFields';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import { type EntryMode, useRecipeForm } from '../form/formValues';
import { useFormulaPreview } from '../FormulaPreview';

const AMOUNT_WIDTH = 112;

interface IngredientAmountProps {
  index: number;
  name: string;
  entryMode: EntryMode;
  onFocus: () => void;
}

/** The row's weight or percentage. In percent entry the main flour's is calculated. */
export function IngredientAmount({
  index,
  name,
  entryMode,
  onFocus,
}: IngredientAmountProps): ReactNode {
  const { formatPercent } = useFormatter();
  const { sizeScale } = useTheme();
  const { control } = useRecipeForm();
  const { ingredients, remainderIndex, formula } = useFormulaPreview();
  const width = AMOUNT_WIDTH * sizeScale;

  if (index === remainderIndex) {
    const remainderPct = calculateBakersPct(
      ingredients[index]?.grams ?? 0,
      formula.totalFlourGrams,
    );
    return (
      <Column align="flex-end" style={{ width, paddingRight: spacing.md }}>
        {remainderPct !== undefined && (
          <Text variant="numberSmall" color={remainderPct > 0 ? 'text' : 'danger'}>
            {formatPercent(remainderPct)}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {t('editor.remainder')}
        </Text>
      </Column>
    );
  }
  return (
    <Column style={{ width }}>
      <FormNumberField
        key={entryMode}
        control={control}
        name={`ingredients.${index}.${entryMode}`}
        quantity={entryMode}
        isInline
        textAlign="right"
        label={t(`editor.amountLabel.${entryMode}`, { name })}
        onFocus={onFocus}
      />
    </Column>
  );
}
