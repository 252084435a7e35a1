import { useQuery } from '@tanstack/react-query';

import { type AlertStatus, getAlertStatus } from '@/commands/alerts';

import { LOCAL_QUERY_KEY } from './queryClient';
import { useServices } from './services';

/** Undefined until the system has answered. Refreshed after each command and on foreground. */
export function useAlertStatus(): AlertStatus | undefined {
  const services = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'alertStatus'],
    queryFn: () => getAlertStatus(services),
  }).data;
}
