import { t } from '@/i18n/i18n';

import type { IconName } from '../Icon';
import { useOverlay } from './useOverlay';

/** Returns a function that confirms a change in a toast with an Undo button. */
export function useUndoToast(): (message: string, onUndo: () => void, icon?: IconName) => void {
  const { showToast } = useOverlay();
  return (message, onUndo, icon) =>
    showToast({ icon, message, action: { label: t('common.undo'), onPress: onUndo } });
}
