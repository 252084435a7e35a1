import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import type { StarterLog } from '@/lib/starter/starter';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { describeMeasurements, formatLogTitle } from './logText';

interface LogRowProps {
  log: StarterLog;
  /** The row names its day only when that differs from the day of this time. */
  referenceTime: number;
}

export function LogRow({ log, referenceTime }: LogRowProps): ReactNode {
  const formatter = useFormatter();
  const isFeeding = log.type === 'feed';
  return (
    <ListRow
      icon={isFeeding ? 'restaurant-outline' : 'trending-up'}
      color={isFeeding ? 'primaryStrong' : 'timerStrong'}
      title={formatLogTitle(formatter, log)}
      subtitle={describeMeasurements(formatter, log)}
      trailing={
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {formatter.formatDayAndTime(log.loggedAt, referenceTime)}
        </Text>
      }
      onPress={() => router.push({ pathname: '/edit-starter-log', params: { logId: log.id } })}
    />
  );
}
