import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { deleteStarter, updateStarter } from '@/commands/starters';
import { t } from '@/i18n/i18n';
import type { Starter } from '@/lib/starter/starter';
import { useRunCommand } from '@/state/useRunCommand';
import { IconButton } from '@/ui/IconButton';
import { type MenuItem, useOverlay } from '@/ui/overlay/useOverlay';
import { useUndoToast } from '@/ui/overlay/useUndoToast';
import { goBack } from '@/ui/screen/goBack';

export function StarterMenuButton({ starter }: { starter: Starter }): ReactNode {
  const runCommand = useRunCommand();
  const { showDialog, showMenu, showToast } = useOverlay();
  const showUndoToast = useUndoToast();
  const { id, name, isArchived } = starter;

  async function handleArchive(): Promise<void> {
    const { isSuccess } = await runCommand(updateStarter, id, { isArchived: true });
    if (!isSuccess) return;
    goBack();
    showUndoToast(t('starter.archive.done', { name }), () =>
      runCommand(updateStarter, id, { isArchived: false }),
    );
  }

  async function handleDelete(): Promise<void> {
    const { isSuccess } = await runCommand(deleteStarter, id);
    if (!isSuccess) return;
    goBack();
    showToast({ message: t('starter.delete.done') });
  }

  const editItem: MenuItem = {
    icon: 'create-outline',
    label: t('starter.form.edit'),
    onPress: () => router.push(`/starters/${id}/edit`),
  };
  const archiveItem: MenuItem = {
    icon: 'archive-outline',
    label: t('starter.archive.action'),
    description: t('starter.archive.description'),
    onPress: handleArchive,
  };
  const deleteItem: MenuItem = {
    icon: 'trash-outline',
    label: t('starter.delete.action'),
    isDestructive: true,
    onPress: () =>
      showDialog({
        title: t('starter.delete.title'),
        message: t('starter.delete.message', { name }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
        onConfirm: handleDelete,
      }),
  };
  const items = isArchived ? [editItem, deleteItem] : [editItem, archiveItem, deleteItem];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.more')}
      onPress={() => showMenu({ title: name, items })}
    />
  );
}
