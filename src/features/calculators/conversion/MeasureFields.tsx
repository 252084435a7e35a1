import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { isMassUnit, MASS_UNITS, type MeasureUnit } from '@/lib/calculators/conversion';
import { MEASURE_AMOUNT_RANGE } from '@/lib/calculators/ranges';
import { INGREDIENT_CATALOG } from '@/lib/ingredientCatalog';
import { ChipGroup } from '@/ui/ChipGroup';

import { CalculatorField } from '../shared/CalculatorField';
import type { ModeFieldsProps } from './conversion';
import { IngredientSelect } from './IngredientSelect';
import { getUnitName, VOLUME_MODE_UNITS } from './measureConversions';

const VOLUME_ENTRIES = INGREDIENT_CATALOG.filter((entry) => entry.gramsPerCup !== undefined);

/** A decimal keypad has no slash. */
const FRACTION_OPTIONS = [
  { value: 1 / 4, label: '1/4' },
  { value: 1 / 3, label: '1/3' },
  { value: 1 / 2, label: '1/2' },
  { value: 2 / 3, label: '2/3' },
  { value: 3 / 4, label: '3/4' },
];

interface AmountFieldsProps<Unit> {
  units: readonly Unit[];
  inputs: { amount?: number; unit: Unit };
  onChange: (changes: { amount?: number; unit?: Unit }) => void;
}

function AmountFields<Unit extends MeasureUnit>({
  units,
  inputs,
  onChange,
}: AmountFieldsProps<Unit>): ReactNode {
  return (
    <>
      <CalculatorField
        label={t('calculators.conversion.amount')}
        range={MEASURE_AMOUNT_RANGE}
        value={inputs.amount}
        onChange={(amount) => onChange({ amount })}
      />
      <ChipGroup
        label={t('calculators.conversion.unit')}
        layout="stretch"
        options={units.map((value) => ({ value, label: getUnitName(value) }))}
        value={inputs.unit}
        onChange={(unit) => onChange({ unit })}
      />
    </>
  );
}

export function WeightFields({ inputs, onChange }: ModeFieldsProps<'weight'>): ReactNode {
  return <AmountFields units={MASS_UNITS} inputs={inputs} onChange={onChange} />;
}

export function VolumeFields({ inputs, onChange }: ModeFieldsProps<'volume'>): ReactNode {
  return (
    <>
      <IngredientSelect
        entries={VOLUME_ENTRIES}
        value={inputs.ingredientName}
        onChange={(ingredientName) => onChange({ ingredientName })}
      />
      <AmountFields<MeasureUnit> units={VOLUME_MODE_UNITS} inputs={inputs} onChange={onChange} />
      {!isMassUnit(inputs.unit) && (
        <ChipGroup
          label={t('calculators.conversion.fractions')}
          isLabelVisible
          layout="stretch"
          options={FRACTION_OPTIONS}
          value={inputs.amount}
          onChange={(amount) => onChange({ amount })}
        />
      )}
    </>
  );
}
