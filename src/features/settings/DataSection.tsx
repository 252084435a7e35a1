import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { exportData, importData } from '@/commands/account/dataFile';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { describeMerges } from '@/i18n/mergeText';
import { useRunCommand } from '@/state/useRunCommand';
import { useTheme } from '@/theme/ThemeProvider';
import { ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { Section } from '@/ui/Section';
import { useBusyState } from '@/ui/useBusyState';

export function DataSection(): ReactNode {
  const formatter = useFormatter();
  const { colors } = useTheme();
  const runCommand = useRunCommand();
  const { showDialog } = useOverlay();
  const [isExporting, runExport] = useBusyState();
  const [isImporting, runImport] = useBusyState();
  const spinner = <ActivityIndicator color={colors.text} aria-label={t('common.loading')} />;

  async function handleImport(): Promise<void> {
    const { value: changes } = await runCommand(importData);
    if (!changes) return;
    showDialog({
      title: t('account.file.imported'),
      message: describeMerges(formatter, [changes]) ?? t('account.file.nothingNew'),
      confirmLabel: t('account.merge.confirm'),
      cancelLabel: null,
    });
  }

  return (
    <Section title={t('account.data.title')}>
      <ListCard>
        <ListRow
          icon="share-outline"
          title={t('account.file.export')}
          subtitle={t('account.file.exportHint')}
          trailing={isExporting ? spinner : undefined}
          onPress={() => runExport(() => runCommand(exportData))}
        />
        <ListRow
          icon="download-outline"
          title={t('account.file.import')}
          subtitle={t('account.file.importHint')}
          trailing={isImporting ? spinner : undefined}
          onPress={() => runImport(handleImport)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('account.privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="trash-outline"
          color="danger"
          title={t('account.delete.title')}
          onPress={() => router.push('/delete-data')}
        />
      </ListCard>
    </Section>
  );
}
