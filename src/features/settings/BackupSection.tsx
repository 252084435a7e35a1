import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { backUpNow } from '@/commands/account/backup';
import { signOut } from '@/commands/account/session';
import { useReportBackup } from '@/components/useReportBackup';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { useAccount } from '@/state/account';
import { useCurrentMinute } from '@/state/clock';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { Card } from '@/ui/Card';
import { IntroCard } from '@/ui/IntroCard';
import { ListRow } from '@/ui/ListRow';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { Section } from '@/ui/Section';
import { useBusyState } from '@/ui/useBusyState';

function SignedInCard({
  email,
  lastBackupAt,
}: {
  email: string;
  lastBackupAt?: number;
}): ReactNode {
  const { formatPastDay, formatTime } = useFormatter();
  const now = useCurrentMinute();
  const runCommand = useRunCommand();
  const reportBackup = useReportBackup();
  const { showToast } = useOverlay();
  const [isBusy, runTask] = useBusyState();

  async function handleBackup(): Promise<void> {
    const { value: result } = await runCommand(backUpNow);
    if (result) reportBackup(result, 'requested');
  }

  async function handleSignOut(): Promise<void> {
    const { isSuccess } = await runCommand(signOut);
    if (isSuccess) showToast({ message: t('account.backup.signOutHint') });
  }

  return (
    <Card>
      <ListRow
        icon={lastBackupAt === undefined ? 'cloud-outline' : 'cloud-done-outline'}
        subtitle={email}
        title={
          lastBackupAt === undefined
            ? t('account.backup.never')
            : t('account.backup.last', {
                day: formatPastDay(lastBackupAt, now),
                time: formatTime(lastBackupAt),
              })
        }
      />
      <Button
        variant="primary"
        label={t('account.backup.now')}
        isBusy={isBusy}
        onPress={() => runTask(handleBackup)}
      />
      <Button
        size="minimum"
        label={t('account.backup.signOut')}
        isDisabled={isBusy}
        onPress={handleSignOut}
      />
    </Card>
  );
}

export function BackupSection(): ReactNode {
  const account = useAccount().data;
  if (!account) return null;
  const { email, lastBackupAt, backupFailure } = account;

  return (
    <Section title={t('account.backup.title')}>
      {backupFailure && (
        <Callout
          tone="danger"
          icon="cloud-offline-outline"
          title={t(`account.backup.failures.${backupFailure}.title`)}
          message={t(`account.backup.failures.${backupFailure}.message`)}
        />
      )}
      {email === undefined ? (
        <IntroCard
          illustration="jar"
          title={t('account.backup.pitchTitle')}
          message={t('account.backup.pitch')}
        >
          <Button
            variant="inverse"
            label={t('account.backup.signIn')}
            onPress={() => router.push('/sign-in')}
          />
        </IntroCard>
      ) : (
        <SignedInCard email={email} lastBackupAt={lastBackupAt} />
      )}
    </Section>
  );
}
