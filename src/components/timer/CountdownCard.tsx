import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCountdown } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import { describeTimerEvent } from '@/i18n/timerEventText';
import { getTimerStatus, type Timer } from '@/lib/timer';
import { getNextEvent, getSecUntilEvent, type TimerEvent } from '@/lib/timerEvents';
import { useClockValue } from '@/state/clock';
import { useLastEventTime } from '@/state/timers';
import { lightColors } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { HighlightCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { TimerDial } from './TimerDial';

function NextEventPill({ timer, event }: { timer: Timer; event: TimerEvent }): ReactNode {
  const time = useClockValue((now) => formatCountdown(getSecUntilEvent(timer, event, now)));
  return (
    <Row style={styles.pill}>
      <Icon name="notifications" size={15} color="surface" />
      <Text variant="captionBold" color="surface" style={styles.pillText}>
        {t('timers.eventIn', { event: describeTimerEvent(timer, event), time })}
      </Text>
    </Row>
  );
}

/** The big timer: a title, the dial and the next reminder. */
export function CountdownCard({ title, timer }: { title: string; timer: Timer }): ReactNode {
  const isCompact = useIsCompactLayout();
  const lastEventTime = useLastEventTime([{ timer }]);
  const status = getTimerStatus(timer, lastEventTime);
  const nextEvent = getNextEvent(timer, lastEventTime);

  return (
    <HighlightCard tone={status === 'due' ? 'primary' : 'timer'} style={styles.card}>
      <Text role="heading" variant={isCompact ? 'titleSmall' : 'title'} align="center">
        {title}
      </Text>
      <TimerDial timer={timer} status={status} />
      {nextEvent && nextEvent.kind !== 'due' && <NextEventPill timer={timer} event={nextEvent} />}
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.insideCard,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: lightColors.text,
  },
  pillText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
