import { useEffect, useEffectEvent } from 'react';

import { syncNotifications } from '@/commands/syncNotifications';
import { getEntryRoute } from '@/components/timer/timerRoutes';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { formatAlertTitle } from '@/i18n/timerEventText';
import { isTimerRunning } from '@/lib/timer';
import { getEventsBetween } from '@/lib/timerList';
import { subscribeToClock } from '@/state/clock';
import { useServices } from '@/state/services';
import { useTimerEntries } from '@/state/timers';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { useHaptics } from '@/ui/useHaptics';

import { useOpenFromAlert } from './useOpenFromAlert';

/** An older event happened while the app was in the background, and Timers already shows it. */
const MAX_EVENT_AGE_MS = 60_000;

/** Announces each due timer or reminder once while the app is open, with or without permission. */
export function useTimerAnnouncements(): void {
  const services = useServices();
  const entries = useTimerEntries().data ?? [];
  const { showToast } = useOverlay();
  const playHaptic = useHaptics();
  const openFromAlert = useOpenFromAlert();
  const hasRunningTimer = entries.some(({ timer }) => timer && isTimerRunning(timer));

  const announceEvents = useEffectEvent((from: number, to: number) => {
    const events = getEventsBetween(entries, from, to);
    const [first] = events;
    if (!first) return;
    playHaptic('alert');
    showToast({
      icon: 'notifications',
      message: joinDetails(
        formatAlertTitle(first.timer, first.event),
        events.length > 1 && t('timers.moreCount', { count: events.length - 1 }),
      ),
      action: { label: t('common.open'), onPress: () => openFromAlert(getEntryRoute(first.entry)) },
    });
    void syncNotifications(services);
  });

  useEffect(() => {
    if (!hasRunningTimer) return undefined;
    let checkedUntil = Date.now();
    return subscribeToClock(() => {
      const now = Date.now();
      announceEvents(Math.max(checkedUntil, now - MAX_EVENT_AGE_MS), now);
      checkedUntil = now;
    });
  }, [hasRunningTimer]);
}
