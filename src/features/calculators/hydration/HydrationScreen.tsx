import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { HydrationInputs } from '@/lib/calculators/hydration';
import { GRAMS_FROM_ZERO_RANGE } from '@/lib/calculators/ranges';
import { HYDRATION_PCT_RANGE } from '@/lib/limits';
import type { EditableInputs } from '@/state/calculators';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { FieldRow } from '@/ui/form/FieldRow';

import { CalculatorField } from '../shared/CalculatorField';
import { CalculatorLoader } from '../shared/CalculatorLoader';
import { CalculatorScreen } from '../shared/CalculatorScreen';
import { buildHydrationCalculation } from './hydrationCalculation';

const TARGET_PRESETS_PCT = [65, 70, 75, 80];

interface CultureFieldsProps extends EditableInputs<HydrationInputs> {
  culture: 'starter' | 'preferment';
}

function CultureFields({ culture, inputs, onChange }: CultureFieldsProps): ReactNode {
  const gramsKey = `${culture}Grams` as const;
  const hydrationKey = `${culture}HydrationPct` as const;
  return (
    <FieldRow>
      <CalculatorField
        label={t(`editor.roles.${culture}`)}
        placeholder={inputs[gramsKey] === 0 ? t('calculators.none') : undefined}
        range={GRAMS_FROM_ZERO_RANGE}
        blankValue={0}
        value={inputs[gramsKey]}
        onChange={(grams) => onChange({ [gramsKey]: grams })}
      />
      <CalculatorField
        label={t('recipes.hydration')}
        aria-label={t(`calculators.hydration.ownHydration.${culture}`)}
        range={HYDRATION_PCT_RANGE}
        value={inputs[hydrationKey]}
        onChange={(pct) => onChange({ [hydrationKey]: pct })}
      />
    </FieldRow>
  );
}

function HydrationForm({ inputs, onChange }: EditableInputs<HydrationInputs>): ReactNode {
  const formatter = useFormatter();
  return (
    <CalculatorScreen name="hydration" calculation={buildHydrationCalculation(formatter, inputs)}>
      <Card>
        <FieldRow>
          <CalculatorField
            label={t('editor.roles.flour')}
            range={GRAMS_FROM_ZERO_RANGE}
            value={inputs.flourGrams}
            onChange={(flourGrams) => onChange({ flourGrams })}
          />
          <CalculatorField
            label={t('editor.roles.water')}
            range={GRAMS_FROM_ZERO_RANGE}
            value={inputs.waterGrams}
            onChange={(waterGrams) => onChange({ waterGrams })}
          />
        </FieldRow>
        <CultureFields culture="starter" inputs={inputs} onChange={onChange} />
        <CultureFields culture="preferment" inputs={inputs} onChange={onChange} />
      </Card>
      <Card>
        <CalculatorField
          label={t('calculators.hydration.target')}
          placeholder={t('calculators.none')}
          range={HYDRATION_PCT_RANGE}
          value={inputs.targetPct}
          onChange={(targetPct) => onChange({ targetPct })}
        />
        <ChipGroup
          label={t('calculators.hydration.targetPresets')}
          layout="stretch"
          options={TARGET_PRESETS_PCT.map((value) => ({
            value,
            label: formatter.formatPercent(value),
          }))}
          value={inputs.targetPct}
          onChange={(targetPct) => onChange({ targetPct })}
        />
      </Card>
    </CalculatorScreen>
  );
}

export function HydrationScreen(): ReactNode {
  return <CalculatorLoader name="hydration" Form={HydrationForm} />;
}
