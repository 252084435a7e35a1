import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { t } from '@/i18n/i18n';

import { useOverlay } from '../overlay/useOverlay';

/**
 * Asks before the screen closes with unsaved changes, whether by button, gesture or Android's back.
 * Returns a function to call after a successful save, which lets the screen close.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { showDialog } = useOverlay();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isSaved.current) {
      navigation.dispatch(action);
      return;
    }
    showDialog({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(action),
    });
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
