import { router } from 'expo-router';

import type { StageEntry } from '@/commands/bakes';
import { t } from '@/i18n/i18n';
import { useOverlay } from '@/ui/overlay/useOverlay';

/** Returns a function that opens a bake that has just started, and says if its timer could not. */
export function useOpenNewBake(): (entry: StageEntry) => void {
  const { showToast } = useOverlay();
  return ({ bakeId, isTimerBlocked }) => {
    router.push(`/bakes/${bakeId}`);
    if (isTimerBlocked) showToast({ message: t('timers.limitReached') });
  };
}
