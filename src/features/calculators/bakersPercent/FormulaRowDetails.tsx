import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import type { FormulaRow } from '@/lib/calculators/bakersPercent';
import { setRowRole } from '@/lib/calculators/formulaRows';
import { HYDRATION_PCT_RANGE } from '@/lib/limits';
import { hasOwnHydration, INGREDIENT_ROLES } from '@/lib/recipe';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { Column } from '@/ui/Layout';

import { CalculatorField } from '../shared/CalculatorField';

interface FormulaRowDetailsProps {
  row: FormulaRow;
  onChange: (row: FormulaRow) => void;
  onRemove: () => void;
}

export function FormulaRowDetails({ row, onChange, onRemove }: FormulaRowDetailsProps): ReactNode {
  return (
    <Column gap="md" style={{ paddingVertical: spacing.sm }}>
      <ChipGroup
        label={t('editor.role')}
        isLabelVisible
        options={INGREDIENT_ROLES.map((value) => ({ value, label: t(`editor.roles.${value}`) }))}
        value={row.role}
        onChange={(role) => onChange(setRowRole(row, role))}
      />
      {hasOwnHydration(row.role) && (
        <CalculatorField
          label={t('editor.hydration')}
          range={HYDRATION_PCT_RANGE}
          value={row.hydrationPct}
          onChange={(hydrationPct) => onChange({ ...row, hydrationPct })}
        />
      )}
      <Button
        size="minimum"
        icon="trash-outline"
        label={t('editor.row.remove')}
        onPress={onRemove}
      />
    </Column>
  );
}
