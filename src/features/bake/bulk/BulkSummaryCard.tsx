import type { ReactNode } from 'react';

import { updateTimer } from '@/commands/timers';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { type BulkEstimate, canSetTimerToEstimate, estimateBulk } from '@/lib/bulk/estimate';
import type { LoggedStage } from '@/lib/bulk/loggedStage';
import { getLatestValue } from '@/lib/bulk/readings';
import { getTargetRisePct } from '@/lib/bulk/targetRise';
import { RELIABLE_TEMP_C } from '@/lib/fermentation';
import { MS_PER_SEC } from '@/lib/time';
import type { Timer } from '@/lib/timer';
import { useCurrentMinute } from '@/state/clock';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { openBulkSheet } from './BulkSheetBoundary';

/** "Risen 10% of 50% at 24 °C". */
function describeDough({ formatPercent, formatTemperature }: Formatter, bulk: LoggedStage): string {
  const risePct = getLatestValue(bulk.log, 'risePct');
  const doughTempC = getLatestValue(bulk.log, 'doughTempC');
  const target = formatPercent(getTargetRisePct(bulk));
  const summary =
    risePct === undefined
      ? t('bulk.summary.target', { target })
      : t('bulk.summary.risen', { rise: formatPercent(risePct), target });
  if (doughTempC === undefined) return summary;
  return t('bulk.summary.withTemp', { summary, temp: formatTemperature(doughTempC) });
}

function describeEstimate(formatter: Formatter, estimate: BulkEstimate, now: number): string {
  if (estimate.status !== 'estimated') {
    return t(`bulk.estimate.${estimate.status}`, {
      min: formatter.formatValue(RELIABLE_TEMP_C.min, 'temperature'),
      max: formatter.formatTemperature(RELIABLE_TEMP_C.max),
    });
  }
  const { earliestAt, latestAt } = estimate;
  if (latestAt <= now) return t('bulk.estimate.elapsed');
  return t('bulk.estimate.range', {
    earliest: formatter.formatDayAndTime(earliestAt, now),
    latest: formatter.formatDayAndTime(latestAt, earliestAt),
  });
}

/** The rise so far and when the dough is likely to be ready, with the Log button. */
export function BulkSummaryCard({ bulk, timer }: { bulk: LoggedStage; timer?: Timer }): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const now = useCurrentMinute();
  const isCompact = useIsCompactLayout();
  const estimate = estimateBulk(bulk);
  const risePct = getLatestValue(bulk.log, 'risePct') ?? 0;
  const logButton = (
    <Button
      icon="add"
      label={t('bulk.log')}
      aria-label={t('bulk.logLabel')}
      onPress={() => openBulkSheet('/dough-reading', bulk)}
    />
  );

  function handleSetTimer(timerId: string, dueAt: number): void {
    const remainingSec = (dueAt - Date.now()) / MS_PER_SEC;
    void runCommand(updateTimer, timerId, { type: 'setRemaining', remainingSec });
  }

  return (
    <Card>
      <Row gap="md">
        <Column flex={1} gap="xs">
          <Text variant="bodyBold">{describeDough(formatter, bulk)}</Text>
          <ProgressBar progressPct={(100 * risePct) / getTargetRisePct(bulk)} />
          <Text variant="caption" color="textSecondary">
            {describeEstimate(formatter, estimate, now)}
          </Text>
        </Column>
        {!isCompact && logButton}
      </Row>
      {isCompact && logButton}
      {timer && estimate.status === 'estimated' && canSetTimerToEstimate(timer, estimate, now) && (
        <Button
          size="minimum"
          icon={isCompact ? undefined : 'timer-outline'}
          label={t('bulk.estimate.setTimer', {
            time: formatter.formatDayAndTime(estimate.readyAt, now),
          })}
          onPress={() => handleSetTimer(timer.id, estimate.readyAt)}
        />
      )}
    </Card>
  );
}
