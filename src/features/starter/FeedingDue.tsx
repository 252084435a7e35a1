import type { ReactNode } from 'react';

import { formatApproximateDuration } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { StarterStatus } from '@/lib/starter/status';
import { MS_PER_MIN } from '@/lib/time';
import type { TextVariant } from '@/theme/typography';
import { Badge } from '@/ui/Badge';
import { Text } from '@/ui/Text';

interface FeedingDueProps {
  status: StarterStatus;
  now: number;
  variant: TextVariant;
}

/** The time of the next feeding, or a red badge once it has passed. */
export function FeedingDue({ status: { phase, dueAt }, now, variant }: FeedingDueProps): ReactNode {
  const { formatDayAndTime } = useFormatter();
  if (phase === 'overdue') {
    const duration = formatApproximateDuration(Math.max(1, (now - dueAt) / MS_PER_MIN));
    const label = t('starter.status.overdue', { duration });
    return <Badge tone="danger" isFilled icon="alert-circle" label={label} />;
  }
  return (
    <Text variant={variant} color="textSecondary">
      {phase === 'archived'
        ? t('starter.status.remindersOff')
        : t('starter.status.nextFeeding', { time: formatDayAndTime(dueAt, now) })}
    </Text>
  );
}
