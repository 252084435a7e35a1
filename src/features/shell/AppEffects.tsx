import { useQueryClient } from '@tanstack/react-query';

import { syncNotifications } from '@/commands/syncNotifications';
import { setClockForeground } from '@/state/clock';
import { refreshLocalQueries } from '@/state/queryClient';
import { useServices } from '@/state/services';
import { useAppStateChange } from '@/state/useAppStateChange';

import { useAlertExplanation } from './useAlertExplanation';
import { useAutomaticBackup } from './useAutomaticBackup';
import { useNotificationResponses } from './useNotificationResponses';
import { useTimerAnnouncements } from './useTimerAnnouncements';

/** The behaviour that belongs to no screen. It renders nothing, so its updates re-render nothing. */
export function AppEffects(): null {
  const services = useServices();
  const queryClient = useQueryClient();

  useAppStateChange({
    onForeground: ({ isLaunch }) => {
      setClockForeground(true);
      if (!isLaunch) refreshLocalQueries(queryClient);
      void syncNotifications(services, { isFullRefresh: true });
    },
    onBackground: () => {
      setClockForeground(false);
      // Alerts delivered while the app was open have freed part of the budget.
      void syncNotifications(services);
    },
  });
  useAlertExplanation();
  useAutomaticBackup();
  useNotificationResponses();
  useTimerAnnouncements();

  return null;
}
