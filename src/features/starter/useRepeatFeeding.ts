import { repeatLastFeeding } from '@/commands/starterLogs';
import { useRunCommand } from '@/state/useRunCommand';

import { useFeedingToast } from './useFeedingToast';

export function useRepeatFeeding(starterId: string): () => Promise<void> {
  const runCommand = useRunCommand();
  const showFeedingToast = useFeedingToast();
  return async () => {
    const { value: logId } = await runCommand(repeatLastFeeding, starterId);
    if (logId !== undefined) showFeedingToast(logId);
  };
}
