import { deleteStarterLog } from '@/commands/starterLogs';
import { t } from '@/i18n/i18n';
import { useRunCommand } from '@/state/useRunCommand';
import { useUndoToast } from '@/ui/overlay/useUndoToast';

/** Returns a function that confirms a feeding logged without its form, and offers Undo. */
export function useFeedingToast(): (logId: string) => void {
  const runCommand = useRunCommand();
  const showUndoToast = useUndoToast();
  return (logId) =>
    showUndoToast(
      t('starter.feeding.logged'),
      () => runCommand(deleteStarterLog, logId),
      'checkmark-circle',
    );
}
