import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { CONVERSION_MODES, type ConversionInputs } from '@/lib/calculators/conversion';
import type { EditableInputs } from '@/state/calculators';
import { Callout } from '@/ui/Callout';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { type Figure, formatFigure } from '../shared/calculation';
import { CalculatorLoader } from '../shared/CalculatorLoader';
import { CalculatorScreen } from '../shared/CalculatorScreen';
import { buildConversionCalculation } from './conversionCalculation';
import { PercentFields, YeastFields } from './IngredientFields';
import { VolumeFields, WeightFields } from './MeasureFields';
import { OvenFields } from './OvenFields';

const MODE_OPTIONS = CONVERSION_MODES.map((value) => ({
  value,
  label: t(`calculators.conversion.modes.${value}`),
}));

function ModeFields({ inputs, onChange }: EditableInputs<ConversionInputs>): ReactNode {
  const { mode } = inputs;

  function handleChange(changes: Partial<ConversionInputs[typeof mode]>): void {
    onChange((current) => ({ [mode]: { ...current[mode], ...changes } }));
  }

  switch (mode) {
    case 'volume':
      return <VolumeFields inputs={inputs.volume} onChange={handleChange} />;
    case 'weight':
      return <WeightFields inputs={inputs.weight} onChange={handleChange} />;
    case 'percent':
      return <PercentFields inputs={inputs.percent} onChange={handleChange} />;
    case 'yeast':
      return <YeastFields inputs={inputs.yeast} onChange={handleChange} />;
    case 'oven':
      return <OvenFields inputs={inputs.oven} onChange={handleChange} />;
  }
}

function EquivalentsCard({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="label" color="textSecondary">
        {t('calculators.conversion.equivalents')}
      </Text>
      <Row gap="xl" isWrapping style={{ rowGap: 0 }}>
        {figures.map((figure) => (
          <Text key={figure.unit} variant="numberSmall">
            {formatFigure(figure)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

function ConversionForm({ inputs, onChange }: EditableInputs<ConversionInputs>): ReactNode {
  const isCompact = useIsCompactLayout();
  const calculation = buildConversionCalculation(useFormatter(), inputs);
  return (
    <CalculatorScreen name="conversion" calculation={calculation}>
      <ChipGroup
        label={t('calculators.conversion.mode')}
        layout={isCompact ? 'scroll' : 'stretch'}
        options={MODE_OPTIONS}
        value={inputs.mode}
        onChange={(mode) => onChange({ mode })}
      />
      <Card style={{ overflow: 'hidden' }}>
        <ModeFields inputs={inputs} onChange={onChange} />
      </Card>
      {calculation.equivalents && <EquivalentsCard figures={calculation.equivalents} />}
      <Callout
        tone="accent"
        title={t(`calculators.conversion.advice.${inputs.mode}.title`)}
        message={t(`calculators.conversion.advice.${inputs.mode}.message`)}
      />
    </CalculatorScreen>
  );
}

export function ConversionScreen(): ReactNode {
  return <CalculatorLoader name="conversion" Form={ConversionForm} />;
}
