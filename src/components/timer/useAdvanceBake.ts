import { advanceBake, undoAdvance } from '@/commands/bakes';
import { t } from '@/i18n/i18n';
import { type Bake, getCurrentStage } from '@/lib/bake';
import { useRunCommand } from '@/state/useRunCommand';
import { useOverlay } from '@/ui/overlay/useOverlay';

/** Returns a function that ends a bake's current stage and offers Undo. */
export function useAdvanceBake(): (bake: Bake, outcome: 'done' | 'skipped') => Promise<void> {
  const runCommand = useRunCommand();
  const { showToast } = useOverlay();

  return async (bake, outcome) => {
    const isSkipped = outcome === 'skipped';
    const { value: entry } = await runCommand(advanceBake, {
      bakeId: bake.id,
      stageIndex: bake.currentStageIndex,
      isSkipped,
    });
    if (!entry) return;
    const outcomeText = t(isSkipped ? 'bake.stageSkipped' : 'bake.stageDone', {
      stageTitle: getCurrentStage(bake)?.title,
    });
    showToast({
      message: entry.isTimerBlocked ? t('timers.limitReached') : outcomeText,
      action: { label: t('common.undo'), onPress: () => runCommand(undoAdvance, entry.checkpoint) },
    });
  };
}
