import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n/i18n';
import { getMostUrgentEvents } from '@/lib/timerList';
import { useOverdueStarterCount } from '@/state/starters';
import { useDuePlanCount, useLastEventTime, useTimerEntries } from '@/state/timers';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import { useToastInset } from '@/ui/overlay/useToastInset';

import { NextDueBar } from './NextDueBar';
import { type TabBadge, TabButton } from './TabButton';

export const TABS = [
  { name: 'index', icon: 'book' },
  { name: 'timers', icon: 'timer' },
  { name: 'calculators', icon: 'calculator' },
  { name: 'starter', icon: 'flask' },
  { name: 'learn', icon: 'school' },
] as const;

type TabName = (typeof TABS)[number]['name'];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const handleLayout = useToastInset();
  const entries = useTimerEntries().data ?? [];
  const lastEventTime = useLastEventTime(entries);
  const duePlanCount = useDuePlanCount();
  const overdueCount = useOverdueStarterCount();

  const selectedName = state.routes[state.index]?.name;
  const urgentEvents = getMostUrgentEvents(entries, lastEventTime);
  const [nextDue] = urgentEvents;
  const dueTimerCount = urgentEvents.filter(({ event }) => event.triggerAt <= lastEventTime).length;
  const dueCount = dueTimerCount + duePlanCount;
  const badges: Partial<Record<TabName, TabBadge>> = {
    timers: {
      count: dueCount,
      tone: 'primary',
      description: t('timers.dueCount', { count: dueCount }),
    },
    starter: {
      count: overdueCount,
      tone: 'danger',
      description: t('starter.overdueCount', { count: overdueCount }),
    },
  };

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {nextDue && selectedName !== 'timers' && (
        <NextDueBar {...nextDue} isDue={dueTimerCount > 0} otherCount={urgentEvents.length - 1} />
      )}
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}
      >
        {TABS.map(({ name, icon }) => (
          <TabButton
            key={name}
            label={t(`common.tabs.${name}`)}
            icon={name === selectedName ? icon : `${icon}-outline`}
            isSelected={name === selectedName}
            badge={badges[name]}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'hidden', backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    // The outline separates the dark theme's bar from the cards. Its sides are outside the screen.
    marginHorizontal: -borderWidth.outline,
    borderWidth: borderWidth.outline,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radius.highlightCard,
    borderTopRightRadius: radius.highlightCard,
    backgroundColor: colors.tabBar,
  },
}));
