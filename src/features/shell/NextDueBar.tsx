import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getEntryRoute } from '@/components/timer/timerRoutes';
import { formatCompactCountdown } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { describeTimerEvent } from '@/i18n/timerEventText';
import { getSecUntilEvent } from '@/lib/timerEvents';
import type { EntryEvent } from '@/lib/timerList';
import { useClockValue } from '@/state/clock';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

function EventCountdown({ timer, event }: Omit<EntryEvent, 'entry'>): ReactNode {
  const countdown = useClockValue((now) =>
    formatCompactCountdown(getSecUntilEvent(timer, event, now)),
  );
  return (
    <Text variant="number" color="onFill">
      {countdown}
    </Text>
  );
}

interface NextDueBarProps extends EntryEvent {
  isDue: boolean;
  /** The number of other running timers. */
  otherCount: number;
}

/** The next thing due, shown above the tab bar. */
export function NextDueBar({ entry, timer, event, isDue, otherCount }: NextDueBarProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const isCountingToEnd = event.kind === 'due' && !isDue;
  const title = isCountingToEnd
    ? (timer.stageTitle ?? t('timers.quickTimer.title'))
    : describeTimerEvent(timer, event);

  return (
    <Touchable
      onPress={() => router.push(getEntryRoute(entry))}
      style={[styles.bar, isDue && styles.dueBar]}
    >
      {!isCompact && <Icon name={isDue ? 'notifications' : 'timer'} size={26} color="onFill" />}
      <Column flex={1}>
        <Text variant="bodyBold" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {joinDetails(entry.name, otherCount > 0 && t('timers.moreCount', { count: otherCount }))}
        </Text>
      </Column>
      <EventCountdown timer={timer} event={event} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.betweenCards,
    paddingVertical: 6,
    borderRadius: radius.button,
    borderWidth: borderWidth.outline,
    borderColor: colors.outline,
    backgroundColor: colors.timer,
  },
  dueBar: { backgroundColor: colors.primary },
}));
