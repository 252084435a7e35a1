import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { createNumberInput, readNumberInput } from '@/i18n/numberInput';
import {
  applyRatio,
  calculateFeedingHydration,
  DEFAULT_RETAINED_GRAMS,
  FEEDING_GRAMS_RANGE,
  type FeedingRatio,
  type FeedingWeights,
  getFeedingRatio,
  getFeedingWeights,
  getTotalGrams,
  WEIGHT_NAMES,
} from '@/lib/starter/feeding';
import { HighlightCard } from '@/ui/Card';
import { FieldRow } from '@/ui/form/FieldRow';
import { FormNumberField } from '@/ui/form/FormFields';
import { Row } from '@/ui/Layout';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';

import { RatioChips } from '../RatioChips';
import type { FeedingValues } from './feedingSchema';
import type { LogFormOutput } from './LogFormSheet';

/** The height of a Stat. The prompt takes as much, so that the fields stay put while typing. */
const SUMMARY_MIN_HEIGHT = 51;

interface FeedingSummaryProps {
  weights: FeedingWeights | undefined;
  previousWeights: FeedingWeights | undefined;
}

function FeedingSummary({ weights, previousWeights }: FeedingSummaryProps): ReactNode {
  const { formatPercent, formatWeight } = useFormatter();
  const hydrationPct = weights && calculateFeedingHydration(weights, previousWeights);
  return (
    <HighlightCard tone="accent">
      <Row gap="xl" isWrapping style={{ minHeight: SUMMARY_MIN_HEIGHT }}>
        {weights && hydrationPct !== undefined ? (
          <>
            <Stat label={t('starter.feeding.hydration')} value={formatPercent(hydrationPct)} />
            <Stat label={t('starter.feeding.total')} value={formatWeight(getTotalGrams(weights))} />
          </>
        ) : (
          <Text variant="bodyBold">{t('starter.feeding.prompt')}</Text>
        )}
      </Row>
    </HighlightCard>
  );
}

interface FeedingWeightFieldsProps extends Pick<FeedingSummaryProps, 'previousWeights'> {
  form: UseFormReturn<FeedingValues, unknown, LogFormOutput>;
}

export function FeedingWeightFields({
  form: { control, setValue },
  previousWeights,
}: FeedingWeightFieldsProps): ReactNode {
  const formatter = useFormatter();
  const inputs = useWatch({ control, name: WEIGHT_NAMES });
  const [retainedStarterGrams, flourGrams, waterGrams] = inputs.map((input) =>
    readNumberInput(formatter, input, FEEDING_GRAMS_RANGE),
  );
  const weights = getFeedingWeights({ retainedStarterGrams, flourGrams, waterGrams });

  function handleSelectRatio(ratio: FeedingRatio): void {
    const newWeights = applyRatio(
      retainedStarterGrams ?? DEFAULT_RETAINED_GRAMS,
      ratio,
      formatter.units,
    );
    for (const name of WEIGHT_NAMES) {
      const input = createNumberInput(formatter, newWeights[name], 'weight');
      setValue(name, input, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <RatioChips
        previousRatio={getFeedingRatio(previousWeights)}
        value={getFeedingRatio(weights)}
        onChange={handleSelectRatio}
      />
      <FieldRow>
        {WEIGHT_NAMES.map((name) => (
          <FormNumberField
            key={name}
            control={control}
            name={name}
            quantity="weight"
            label={t(`starter.feeding.weights.${name}`)}
          />
        ))}
      </FieldRow>
      <FeedingSummary weights={weights} previousWeights={previousWeights} />
    </>
  );
}
