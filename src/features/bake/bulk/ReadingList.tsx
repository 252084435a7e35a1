import type { ReactElement, ReactNode } from 'react';

import { formatDurationMin } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import type { DoughReading, StageLog } from '@/lib/bake';
import { MS_PER_MIN } from '@/lib/time';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { PagedListCard } from '@/ui/PagedListCard';

interface ReadingListProps {
  log: StageLog;
  /** Without it the list is read-only. */
  onDelete?: (reading: DoughReading) => void;
}

/** A stage's readings, newest first. */
export function ReadingList({
  log: { startedAt, readings = [] },
  onDelete,
}: ReadingListProps): ReactNode {
  const { formatPercent, formatTemperature, formatTime } = useFormatter();
  if (readings.length === 0) return null;

  function renderReading(reading: DoughReading): ReactElement {
    const { loggedAt, risePct, doughTempC } = reading;
    const title = joinDetails(
      risePct !== undefined && t('bulk.reading.risen', { rise: formatPercent(risePct) }),
      doughTempC !== undefined && formatTemperature(doughTempC),
    );
    const duration = formatDurationMin((loggedAt - startedAt) / MS_PER_MIN);
    return (
      <ListRow
        key={loggedAt}
        title={title}
        subtitle={joinDetails(formatTime(loggedAt), t('bulk.reading.after', { duration }))}
        trailing={
          onDelete && (
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('bulk.reading.delete', {
                reading: joinDetails(title, formatTime(loggedAt)),
              })}
              onPress={() => onDelete(reading)}
            />
          )
        }
      />
    );
  }

  return <PagedListCard items={readings.toReversed()} renderItem={renderReading} />;
}
