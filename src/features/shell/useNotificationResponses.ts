import type { Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { applyNotificationAction } from '@/commands/alerts';
import { getTimerRoute } from '@/components/timer/timerRoutes';
import type { NotificationResponse, NotificationTarget } from '@/services/notifier/notifier';
import { useServices } from '@/state/services';
import { useRunCommand } from '@/state/useRunCommand';

import { useOpenFromAlert } from './useOpenFromAlert';

function getTargetRoute(target: NotificationTarget): Href {
  if (target.kind === 'starter') return `/starters/${target.id}`;
  return target.kind === 'timer' ? getTimerRoute(target) : '/timers';
}

/** Runs a tapped notification's button, and opens what it refers to. */
export function useNotificationResponses(): void {
  const { notifier } = useServices();
  const runCommand = useRunCommand();
  const openFromAlert = useOpenFromAlert();

  const handleResponse = useEffectEvent(async (response: NotificationResponse) => {
    await runCommand(applyNotificationAction, response);
    if (response.action !== 'extend') openFromAlert(getTargetRoute(response.target));
  });

  useEffect(
    () => notifier.subscribeToResponses((response) => handleResponse(response)),
    [notifier],
  );
}
