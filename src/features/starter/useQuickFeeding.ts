import { deleteStarterLog, repeatLastFeeding } from '@/commands/starterLogs';
import { t } from '@/i18n/i18n';
import { useRunCommand } from '@/state/useRunCommand';
import { useOverlay } from '@/ui/overlay/useOverlay';

/** Returns a function that confirms a feeding logged without its form, and offers Undo. */
export function useFeedingToast(): (logId: string) => void {
  const runCommand = useRunCommand();
  const { showToast } = useOverlay();
  return (logId) =>
    showToast({
      icon: 'checkmark-circle',
      message: t('starter.feeding.logged'),
      action: { label: t('common.undo'), onPress: () => runCommand(deleteStarterLog, logId) },
    });
}

export function useRepeatFeeding(starterId: string): () => Promise<void> {
  const runCommand = useRunCommand();
  const showFeedingToast = useFeedingToast();
  return async () => {
    const { value: logId } = await runCommand(repeatLastFeeding, starterId);
    if (logId !== undefined) showFeedingToast(logId);
  };
}
