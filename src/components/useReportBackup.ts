import type { BackupResult } from '@/commands/account/backup';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { describeMerges } from '@/i18n/mergeText';
import { useOverlay } from '@/ui/overlay/useOverlay';

/** Returns a function that says what a backup brought back, and whether it failed. */
export function useReportBackup(): (
  result: BackupResult,
  trigger: 'requested' | 'automatic',
) => void {
  const formatter = useFormatter();
  const { showDialog, showToast } = useOverlay();

  return ({ merges, failure }, trigger) => {
    const message = describeMerges(formatter, merges);
    if (message) {
      showDialog({
        title: t('account.merge.title'),
        message,
        confirmLabel: t('account.merge.confirm'),
        cancelLabel: null,
      });
    }
    if (failure) {
      showToast({ icon: 'cloud-offline', message: t(`account.backup.failures.${failure}.title`) });
    } else if (trigger === 'requested' && !message) {
      showToast({ icon: 'cloud-done', message: t('account.backup.done') });
    }
  };
}
