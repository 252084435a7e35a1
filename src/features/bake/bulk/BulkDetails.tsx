import type { ReactNode } from 'react';

import { deleteReading, saveReading } from '@/commands/bulk';
import { formatDurationMin } from '@/i18n/durations';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { DoughReading } from '@/lib/bake';
import { estimateBulk } from '@/lib/bulk/estimate';
import type { LoggedStage } from '@/lib/bulk/loggedStage';
import { getDoughTempC, getTargetRisePct, isColdProofedSourdough } from '@/lib/bulk/targetRise';
import { MS_PER_MIN } from '@/lib/time';
import type { Timer } from '@/lib/timer';
import { getReminderEvents } from '@/lib/timerEvents';
import { useClockValue } from '@/state/clock';
import { useRunCommand } from '@/state/useRunCommand';
import { spacing } from '@/theme/tokens';
import { ListCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { useUndoToast } from '@/ui/overlay/useUndoToast';
import { Section } from '@/ui/Section';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';

import { openBulkSheet } from './BulkSheetBoundary';
import { ReadingList } from './ReadingList';
import { RiseChart } from './RiseChart';

interface BulkDetailsProps {
  bulk: LoggedStage;
  timer?: Timer;
}

/** The elapsed time ignores pauses, because the dough keeps fermenting during them. */
function BulkStats({ bulk, timer }: BulkDetailsProps): ReactNode {
  const elapsedMin = useClockValue((now) => Math.floor((now - bulk.log.startedAt) / MS_PER_MIN));
  const folds = timer ? getReminderEvents(timer) : [];
  const completedCount = folds.filter((fold) => fold.isCompleted).length;
  return (
    <Row gap="xl" isWrapping style={{ rowGap: spacing.sm, paddingVertical: spacing.md }}>
      <Stat value={formatDurationMin(elapsedMin)} label={t('bulk.elapsed')} />
      {folds.length > 0 && (
        <Stat
          value={t('bulk.foldCount', { completed: completedCount, total: folds.length })}
          label={t('bulk.foldsDone')}
        />
      )}
    </Row>
  );
}

function describeTargetSource({ formatTemperature }: Formatter, bulk: LoggedStage): string {
  if (bulk.log.targetRisePct !== undefined) return t('bulk.target.custom');
  return isColdProofedSourdough(bulk)
    ? t('bulk.target.coldProof', { temp: formatTemperature(getDoughTempC(bulk)) })
    : t('bulk.target.doubled');
}

export function BulkDetails({ bulk, timer }: BulkDetailsProps): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const showUndoToast = useUndoToast();
  const estimate = estimateBulk(bulk);

  async function handleDelete(reading: DoughReading): Promise<void> {
    const { isSuccess } = await runCommand(deleteReading, bulk, reading.loggedAt);
    if (!isSuccess) return;
    showUndoToast(t('bulk.reading.deleted'), () => runCommand(saveReading, bulk, reading));
  }

  return (
    <Section title={t('bulk.title')}>
      <ListCard>
        <BulkStats bulk={bulk} timer={timer} />
        <ListRow
          title={t('bulk.target.title')}
          subtitle={describeTargetSource(formatter, bulk)}
          trailing={
            <Row>
              <Text variant="numberSmall">{formatter.formatPercent(getTargetRisePct(bulk))}</Text>
              <Icon name="create-outline" size={18} color="textSecondary" />
            </Row>
          }
          onPress={() => openBulkSheet('/target-rise', bulk)}
        />
      </ListCard>
      <RiseChart bulk={bulk} range={estimate.status === 'estimated' ? estimate : undefined} />
      <ReadingList log={bulk.log} onDelete={handleDelete} />
    </Section>
  );
}
