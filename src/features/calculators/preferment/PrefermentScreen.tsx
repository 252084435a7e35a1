import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { findPreferment, type PrefermentSplit } from '@/lib/calculators/preferment';
import {
  PREFERMENT_PRESETS,
  PREFERMENT_STYLES,
  type PrefermentInputs,
} from '@/lib/calculators/prefermentInputs';
import { PREFERMENT_FLOUR_PCT_RANGE } from '@/lib/calculators/ranges';
import { DOUGH_GRAMS_RANGE, HYDRATION_PCT_RANGE } from '@/lib/limits';
import { Callout } from '@/ui/Callout';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { FieldRow } from '@/ui/form/FieldRow';

import { CalculatorField } from '../shared/CalculatorField';
import { type CalculatorFormProps, CalculatorLoader } from '../shared/CalculatorLoader';
import { CalculatorScreen } from '../shared/CalculatorScreen';
import { LoadedRecipeCard } from '../shared/LoadedRecipeCard';
import { LoadRecipeButton } from '../shared/LoadRecipeButton';
import { buildPrefermentCalculation } from './prefermentCalculation';
import { SplitTable } from './SplitTable';

const STYLE_OPTIONS = PREFERMENT_STYLES.map((value) => ({
  value,
  label: t(`calculators.preferment.styles.${value}`),
}));

interface SplitDetailsProps {
  split: PrefermentSplit;
  /** The name of the preferment that the loaded recipe already has. */
  existingName: string | undefined;
}

function SplitDetails({ split, existingName }: SplitDetailsProps): ReactNode {
  if (split.error) {
    return (
      <Callout
        tone="danger"
        title={t('calculators.preferment.remedy')}
        message={t(`calculators.preferment.remedies.${split.error}`)}
      />
    );
  }
  return (
    <>
      <SplitTable dough={split.dough} stage={split.stage} />
      {existingName === undefined ? (
        <Callout
          tone="accent"
          title={t('calculators.preferment.method')}
          message={split.stage.instructions}
        />
      ) : (
        <Callout
          tone="accent"
          title={t('calculators.preferment.existing', { name: existingName })}
          message={t('calculators.preferment.existingHint')}
        />
      )}
    </>
  );
}

function PrefermentForm({
  inputs,
  onChange,
  loadedRecipe,
}: CalculatorFormProps<PrefermentInputs>): ReactNode {
  const calculation = buildPrefermentCalculation(useFormatter(), inputs, loadedRecipe);

  return (
    <CalculatorScreen
      name="preferment"
      calculation={calculation}
      secondaryAction={<LoadRecipeButton calculator="preferment" />}
    >
      {loadedRecipe && <LoadedRecipeCard calculator="preferment" recipeName={loadedRecipe.name} />}
      <Card>
        <ChipGroup
          label={t('calculators.preferment.style')}
          layout="stretch"
          options={STYLE_OPTIONS}
          value={inputs.style}
          onChange={(style) => onChange({ style, ...PREFERMENT_PRESETS[style] })}
        />
        <FieldRow>
          <CalculatorField
            label={t('calculators.preferment.flourPct')}
            range={PREFERMENT_FLOUR_PCT_RANGE}
            value={inputs.flourPct}
            onChange={(flourPct) => onChange({ flourPct })}
          />
          <CalculatorField
            label={t('recipes.hydration')}
            range={HYDRATION_PCT_RANGE}
            value={inputs.hydrationPct}
            onChange={(hydrationPct) => onChange({ hydrationPct })}
          />
        </FieldRow>
        {!loadedRecipe && (
          <FieldRow>
            <CalculatorField
              label={t('calculators.preferment.totalFlour')}
              range={DOUGH_GRAMS_RANGE}
              value={inputs.flourGrams}
              onChange={(flourGrams) => onChange({ flourGrams })}
            />
            <CalculatorField
              label={t('calculators.preferment.totalWater')}
              range={DOUGH_GRAMS_RANGE}
              value={inputs.waterGrams}
              onChange={(waterGrams) => onChange({ waterGrams })}
            />
          </FieldRow>
        )}
      </Card>
      {calculation.split && (
        <SplitDetails
          split={calculation.split}
          existingName={loadedRecipe && findPreferment(loadedRecipe)?.name}
        />
      )}
    </CalculatorScreen>
  );
}

export function PrefermentScreen(): ReactNode {
  return <CalculatorLoader name="preferment" Form={PrefermentForm} />;
}
