import { type ReactNode, useState } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { BakersPercentInputs, FormulaRow } from '@/lib/calculators/bakersPercent';
import { renameRow } from '@/lib/calculators/formulaRows';
import { GRAMS_FROM_ZERO_RANGE, PCT_FROM_ZERO_RANGE } from '@/lib/calculators/ranges';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { hasOwnHydration } from '@/lib/recipe';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { FieldError } from '@/ui/form/FieldError';
import { NumberField } from '@/ui/form/NumberField';
import { TextField } from '@/ui/form/TextField';
import { useControlledNumber } from '@/ui/form/useControlledNumber';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { getRowName } from './bakersPercentCalculation';
import { FormulaRowDetails } from './FormulaRowDetails';

const AMOUNT_WIDTH = 116;
const AMOUNT_RANGES = { weight: GRAMS_FROM_ZERO_RANGE, percent: PCT_FROM_ZERO_RANGE };

interface FormulaRowFieldsProps {
  row: FormulaRow;
  index: number;
  entryMode: BakersPercentInputs['entryMode'];
  /** Both are undefined while the formula has no result. */
  grams: number | undefined;
  bakersPct: number | undefined;
  /** The row's percentage is calculated instead of typed. */
  isRemainder: boolean;
  onChange: (row: FormulaRow) => void;
  onRemove: (row: FormulaRow, index: number) => void;
}

export function FormulaRowFields({
  row,
  index,
  entryMode,
  grams,
  bakersPct,
  isRemainder,
  onChange,
  onRemove,
}: FormulaRowFieldsProps): ReactNode {
  const styles = useStyles();
  const { formatPercent, formatWeight } = useFormatter();
  const isCompact = useIsCompactLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const amountProps = useControlledNumber({
    range: AMOUNT_RANGES[entryMode],
    value: row.amount,
    onChange: (amount) => onChange({ ...row, amount }),
  });

  if (!isExpanded && hasOwnHydration(row.role) && row.hydrationPct === undefined) {
    setIsExpanded(true);
  }
  const name = getRowName(row.name, index);
  const percentText = bakersPct === undefined ? t('calculators.noValue') : formatPercent(bakersPct);
  const weightText = grams === undefined ? t('calculators.noValue') : formatWeight(grams);
  const resultText = entryMode === 'weight' ? percentText : weightText;

  const nameField = (
    <TextField
      isInline
      isBorderless
      label={t('editor.ingredientName', { position: index + 1 })}
      placeholder={t('editor.ingredientPlaceholder')}
      maxLength={MAX_NAME_LENGTH}
      value={row.name}
      onChangeText={(newName) => onChange(renameRow(row, newName))}
    />
  );

  return (
    <Column gap="xs" style={styles.row}>
      {isCompact && nameField}
      <Row style={styles.cells}>
        <Column flex={1} style={styles.result}>
          {!isCompact && nameField}
          <Column accessible role="group" aria-label={`${name}: ${resultText}`}>
            <Text variant="numberSmall" color="primaryStrong">
              {resultText}
            </Text>
          </Column>
        </Column>
        {isRemainder ? (
          <Column align="flex-end" style={styles.remainder}>
            <Text variant="numberSmall">{percentText}</Text>
            <Text variant="caption" color="textSecondary">
              {t('editor.remainder')}
            </Text>
          </Column>
        ) : (
          <Column style={styles.amount}>
            <NumberField
              isInline
              textAlign="right"
              label={t(`editor.amountLabel.${entryMode}`, { name })}
              {...amountProps}
            />
          </Column>
        )}
        <IconButton
          variant="plain"
          isRepeatable
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t('calculators.bakersPercent.rowDetails', { name })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      <FieldError message={amountProps.error} />
      {isExpanded && (
        <FormulaRowDetails row={row} onChange={onChange} onRemove={() => onRemove(row, index)} />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ sizeScale }) => ({
  row: { paddingVertical: spacing.sm },
  cells: { gap: 0, marginRight: -spacing.betweenCards },
  result: { marginRight: spacing.sm },
  amount: { width: AMOUNT_WIDTH * sizeScale },
  remainder: { paddingRight: spacing.md },
}));
