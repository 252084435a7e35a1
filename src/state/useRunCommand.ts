import { useQueryClient } from '@tanstack/react-query';

import { CommandError } from '@/commands/commandError';
import type { Services } from '@/commands/services';
import { t } from '@/i18n/i18n';
import { useOverlay } from '@/ui/overlay/useOverlay';

import { refreshLocalQueries } from './queryClient';
import { useServices } from './services';

type Command<Args extends unknown[], Value> = (services: Services, ...args: Args) => Promise<Value>;
type CommandResult<Value> =
  { isSuccess: true; value: Value } | { isSuccess: false; value?: undefined };
type RunCommand = <Args extends unknown[], Value>(
  command: Command<Args, Value>,
  ...args: Args
) => Promise<CommandResult<Value>>;

function getErrorMessage(error: unknown): string {
  return t(error instanceof CommandError ? error.messageKey : 'common.saveFailed');
}

/**
 * Returns a function that runs a command and then refreshes the screens. It never rejects: a
 * failure is shown in a toast and reported as `isSuccess: false`.
 */
export function useRunCommand(): RunCommand {
  const services = useServices();
  const queryClient = useQueryClient();
  const { showToast } = useOverlay();

  function handleError(error: unknown): { isSuccess: false } {
    if (!(error instanceof CommandError)) console.error(error);
    showToast({ icon: 'alert-circle', message: getErrorMessage(error) });
    return { isSuccess: false };
  }

  return (command, ...args) =>
    command(services, ...args)
      .then((value) => ({ isSuccess: true as const, value }), handleError)
      .finally(() => refreshLocalQueries(queryClient));
}
