import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { saveStarterLog } from '@/commands/starterLogs';
import { QueryBoundary } from '@/components/QueryBoundary';
import { WeightRow } from '@/components/WeightRow';
import { formatApproximateDuration } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import type { Cycle } from '@/lib/starter/cycles';
import {
  BUILD_GRAMS_RANGE,
  calculateBuild,
  DEFAULT_RATIO,
  DEFAULT_RETAINED_GRAMS,
  type FeedingWeights,
  getFeedingRatio,
  getTotalGrams,
  RESERVED_GRAMS_RANGE,
  WEIGHT_NAMES,
} from '@/lib/starter/feeding';
import { estimatePeak } from '@/lib/starter/forecast';
import type { StarterOverview } from '@/lib/starter/status';
import { useStarterDetail } from '@/state/starters';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { HighlightCard, ListCard } from '@/ui/Card';
import { FieldRow } from '@/ui/form/FieldRow';
import { NumberField } from '@/ui/form/NumberField';
import { useLiveNumber } from '@/ui/form/useLiveNumber';
import { Column } from '@/ui/Layout';
import { goBack } from '@/ui/screen/goBack';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

import { RatioChips } from './RatioChips';
import { useFeedingToast } from './useFeedingToast';

const DEFAULT_REQUIRED_GRAMS = 200;

function BuildResult({ weights, cycles }: { weights: FeedingWeights; cycles: Cycle[] }): ReactNode {
  const { formatWeight } = useFormatter();
  const { durationMin, isLowConfidence } = estimatePeak(cycles, {
    ratio: getFeedingRatio(weights),
  });
  return (
    <>
      <ListCard>
        {WEIGHT_NAMES.map((name) => (
          <WeightRow key={name} name={t(`starter.build.weights.${name}`)} grams={weights[name]} />
        ))}
      </ListCard>
      <HighlightCard tone="timer">
        <Column gap="xs">
          <Text variant="label">
            {joinDetails(
              t('starter.build.result', { weight: formatWeight(getTotalGrams(weights)) }),
              isLowConfidence && t('starter.status.roughGuess'),
            )}
          </Text>
          <Text variant="title">
            {t('starter.build.peaksAfter', { duration: formatApproximateDuration(durationMin) })}
          </Text>
        </Column>
      </HighlightCard>
    </>
  );
}

function BuildForm({ starter, cycles }: StarterOverview): ReactNode {
  const runCommand = useRunCommand();
  const showFeedingToast = useFeedingToast();
  const lastFeeding = cycles.at(-1)?.feeding;
  const previousRatio = getFeedingRatio(lastFeeding);
  const [ratio, setRatio] = useState(previousRatio ?? DEFAULT_RATIO);
  const requiredGrams = useLiveNumber(BUILD_GRAMS_RANGE, DEFAULT_REQUIRED_GRAMS);
  const reservedGrams = useLiveNumber(RESERVED_GRAMS_RANGE, DEFAULT_RETAINED_GRAMS);
  const weights =
    requiredGrams.value === undefined || reservedGrams.value === undefined
      ? undefined
      : calculateBuild(requiredGrams.value + reservedGrams.value, ratio);

  async function handleLogFeeding(): Promise<void> {
    const { value: logId } = await runCommand(saveStarterLog, {
      ...weights,
      starterId: starter.id,
      type: 'feed',
      tempC: lastFeeding?.tempC,
    });
    if (logId === undefined) return;
    goBack();
    showFeedingToast(logId);
  }

  return (
    <Sheet
      isFullHeight
      title={t('starter.build.title')}
      footer={
        <Button
          variant="primary"
          label={t('starter.build.log')}
          isDisabled={!weights}
          onPress={handleLogFeeding}
        />
      }
    >
      <RatioChips previousRatio={previousRatio} value={ratio} onChange={setRatio} />
      <FieldRow>
        <NumberField label={t('starter.build.needed')} {...requiredGrams.fieldProps} />
        <NumberField label={t('starter.build.reserved')} {...reservedGrams.fieldProps} />
      </FieldRow>
      {weights ? (
        <BuildResult weights={weights} cycles={cycles} />
      ) : (
        <Callout tone="accent" icon="scale-outline" title={t('starter.build.prompt')} />
      )}
    </Sheet>
  );
}

export function BuildSheet(): ReactNode {
  const { starterId } = useLocalSearchParams<{ starterId: string }>();
  const query = useStarterDetail(starterId);
  return (
    <QueryBoundary query={query} isSheet>
      {({ starter, cycles }) => <BuildForm starter={starter} cycles={cycles} />}
    </QueryBoundary>
  );
}
