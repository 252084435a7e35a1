import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { Text } from '../Text';
import { ModalPanel } from './ModalPanel';
import type { DialogOptions } from './useOverlay';

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  onClose,
}: DialogOptions & { onClose: () => void }): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm?.();
  }

  function handleCancel(): void {
    onClose();
    onCancel?.();
  }

  return (
    <ModalPanel title={title} onDismiss={handleCancel}>
      <Text color="textSecondary" style={{ marginBottom: spacing.xs }}>
        {message}
      </Text>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={handleConfirm}
      />
      {cancelLabel !== null && (
        <Button label={cancelLabel ?? t('common.cancel')} onPress={handleCancel} />
      )}
    </ModalPanel>
  );
}
