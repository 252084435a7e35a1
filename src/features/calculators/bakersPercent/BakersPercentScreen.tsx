import { Fragment, type ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { type BakersPercentInputs, switchEntryMode } from '@/lib/calculators/bakersPercent';
import { DOUGH_GRAMS_RANGE } from '@/lib/limits';
import type { EditableInputs } from '@/state/calculators';
import { ListCard } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { FieldRow } from '@/ui/form/FieldRow';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { SwitchRow } from '@/ui/SwitchRow';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { CalculatorField } from '../shared/CalculatorField';
import { type CalculatorFormProps, CalculatorLoader } from '../shared/CalculatorLoader';
import { CalculatorScreen } from '../shared/CalculatorScreen';
import { LoadedRecipeCard } from '../shared/LoadedRecipeCard';
import { LoadRecipeButton } from '../shared/LoadRecipeButton';
import { buildBakersPercentCalculation, getWeightLabel } from './bakersPercentCalculation';
import { FormulaRowList } from './FormulaRowList';

const ENTRY_MODE_OPTIONS = (['weight', 'percent'] as const).map((value) => ({
  value,
  label: t(`calculators.bakersPercent.entryModes.${value}`),
}));

const BATCH_BASIS_OPTIONS = (['flour', 'dough'] as const).map((value) => ({
  value,
  label: t(`calculators.bakersPercent.batchBases.${value}`),
}));

function BatchFields({ inputs, onChange }: EditableInputs<BakersPercentInputs>): ReactNode {
  const Container = useIsCompactLayout() ? Fragment : FieldRow;
  return (
    <Container>
      <ChipGroup
        label={t('calculators.bakersPercent.batchBasis')}
        isLabelVisible
        layout="stretch"
        options={BATCH_BASIS_OPTIONS}
        value={inputs.batchBasis}
        onChange={(batchBasis) => onChange({ batchBasis })}
      />
      <CalculatorField
        label={getWeightLabel(inputs.batchBasis, inputs.isAddedFlourBasis)}
        range={DOUGH_GRAMS_RANGE}
        value={inputs.batchGrams}
        onChange={(batchGrams) => onChange({ batchGrams })}
      />
    </Container>
  );
}

function BakersPercentForm({
  inputs,
  onChange,
  loadedRecipe,
}: CalculatorFormProps<BakersPercentInputs>): ReactNode {
  const { showToast } = useOverlay();
  const calculation = buildBakersPercentCalculation(useFormatter(), inputs, loadedRecipe);

  function handleEntryModeChange(entryMode: BakersPercentInputs['entryMode']): void {
    if (entryMode === inputs.entryMode) return;
    const convertedInputs = switchEntryMode(inputs, entryMode);
    if (convertedInputs) onChange(convertedInputs);
    else showToast({ icon: 'alert-circle', message: t('calculators.bakersPercent.cannotSwitch') });
  }

  return (
    <CalculatorScreen
      name="bakersPercent"
      calculation={calculation}
      secondaryAction={<LoadRecipeButton calculator="bakersPercent" />}
    >
      {loadedRecipe && (
        <LoadedRecipeCard calculator="bakersPercent" recipeName={loadedRecipe.name} />
      )}
      <ChipGroup
        label={t('editor.entryMode')}
        layout="stretch"
        options={ENTRY_MODE_OPTIONS}
        value={inputs.entryMode}
        onChange={handleEntryModeChange}
      />
      {inputs.entryMode === 'percent' && <BatchFields inputs={inputs} onChange={onChange} />}
      <FormulaRowList inputs={inputs} onChange={onChange} />
      <ListCard>
        <SwitchRow
          title={t('calculators.bakersPercent.addedFlourBasis')}
          subtitle={t('calculators.bakersPercent.addedFlourHint')}
          value={inputs.isAddedFlourBasis}
          onChange={(isAddedFlourBasis) => onChange({ isAddedFlourBasis })}
        />
      </ListCard>
    </CalculatorScreen>
  );
}

export function BakersPercentScreen(): ReactNode {
  return <CalculatorLoader name="bakersPercent" Form={BakersPercentForm} />;
}
