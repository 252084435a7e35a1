import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { createProductionSheet, deleteProductionSheet } from '@/commands/productionSheets';
import { t } from '@/i18n/i18n';
import type { ProductionSheet } from '@/lib/production/productionSheet';
import { appendNameSuffix } from '@/lib/recipe';
import { useRunCommand } from '@/state/useRunCommand';
import { IconButton } from '@/ui/IconButton';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { useUndoToast } from '@/ui/overlay/useUndoToast';
import { goBack } from '@/ui/screen/goBack';
import { StackHeader } from '@/ui/screen/Header';

export function ProductionHeader({ sheet }: { sheet: ProductionSheet }): ReactNode {
  const runCommand = useRunCommand();
  const { showMenu, showToast } = useOverlay();
  const showUndoToast = useUndoToast();

  function handleEdit(): void {
    router.push({ pathname: '/edit-production-sheet', params: { sheetId: sheet.id } });
  }

  async function handleDuplicate(): Promise<void> {
    const { lossPct, mixerCapacityGrams, lines } = sheet;
    const name = appendNameSuffix(sheet.name, t('recipes.copySuffix'));
    const copy = { name, lossPct, mixerCapacityGrams, lines };
    const { value: copyId } = await runCommand(createProductionSheet, copy);
    if (copyId === undefined) return;
    router.replace(`/production/${copyId}`);
    showToast({ icon: 'copy', message: t('recipes.duplicated') });
  }

  async function handleDelete(): Promise<void> {
    const { isSuccess } = await runCommand(deleteProductionSheet, sheet.id);
    if (!isSuccess) return;
    goBack();
    showUndoToast(t('production.deleted'), () => runCommand(createProductionSheet, sheet));
  }

  function handleOpenMenu(): void {
    showMenu({
      title: sheet.name,
      items: [
        {
          icon: 'create-outline',
          label: t('production.settings.edit'),
          description: t('production.settings.editHint'),
          onPress: handleEdit,
        },
        { icon: 'copy-outline', label: t('recipes.actions.duplicate'), onPress: handleDuplicate },
        {
          icon: 'trash-outline',
          label: t('production.actions.delete'),
          isDestructive: true,
          onPress: handleDelete,
        },
      ],
    });
  }

  return (
    <StackHeader overline={t('production.overline')} title={sheet.name}>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={handleOpenMenu} />
    </StackHeader>
  );
}
