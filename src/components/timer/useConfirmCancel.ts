import { cancelBake } from '@/commands/bakes';
import { deleteQuickTimer } from '@/commands/timers';
import { t } from '@/i18n/i18n';
import type { TimerEntry } from '@/lib/timerList';
import { useRunCommand } from '@/state/useRunCommand';
import { useOverlay } from '@/ui/overlay/useOverlay';

/** Returns a function that asks before cancelling a bake or a quick timer. */
export function useConfirmCancel(): (entry: TimerEntry, onCancelled?: () => void) => void {
  const runCommand = useRunCommand();
  const { showDialog } = useOverlay();

  return ({ id, name, bake }, onCancelled) => {
    const textKey = bake ? 'timers.cancelBake' : 'timers.cancelTimer';
    showDialog({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`, { name }),
      confirmLabel: t(`${textKey}.confirm`),
      cancelLabel: t(`${textKey}.keep`),
      isDestructive: true,
      onConfirm: async () => {
        const { isSuccess } = await runCommand(bake ? cancelBake : deleteQuickTimer, id);
        if (isSuccess) onCancelled?.();
      },
    });
  };
}
