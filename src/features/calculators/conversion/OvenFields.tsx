import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { GAS_MARKS } from '@/lib/calculators/conversion';
import { OVEN_DEGREES_RANGE } from '@/lib/calculators/ranges';
import { ChipGroup } from '@/ui/ChipGroup';

import { CalculatorField } from '../shared/CalculatorField';
import type { ModeFieldsProps } from './conversion';

const SCALE_OPTIONS = [
  { value: 'C', label: t('format.unit.C') },
  { value: 'F', label: t('format.unit.F') },
  { value: 'gas', label: t('calculators.conversion.gas') },
] as const;

const GAS_MARK_OPTIONS = GAS_MARKS.map(({ mark }) => ({ value: mark, label: mark }));

export function OvenFields({ inputs, onChange }: ModeFieldsProps<'oven'>): ReactNode {
  return (
    <>
      <ChipGroup
        label={t('calculators.conversion.unit')}
        layout="stretch"
        options={SCALE_OPTIONS}
        value={inputs.scale}
        onChange={(scale) => onChange({ scale })}
      />
      {inputs.scale === 'gas' ? (
        <ChipGroup
          label={t('calculators.conversion.gas')}
          isLabelVisible
          layout="scroll"
          options={GAS_MARK_OPTIONS}
          value={inputs.gasMark}
          onChange={(gasMark) => onChange({ gasMark })}
        />
      ) : (
        <CalculatorField
          label={t('calculators.conversion.temperature')}
          range={OVEN_DEGREES_RANGE}
          value={inputs.degrees}
          onChange={(degrees) => onChange({ degrees })}
        />
      )}
    </>
  );
}
