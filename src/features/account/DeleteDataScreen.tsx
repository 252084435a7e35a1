import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { deleteMyData, type DeletionOutcome } from '@/commands/account/deleteMyData';
import { type Session, startSession } from '@/commands/account/session';
import { refreshOwnership } from '@/commands/purchases';
import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from '@/i18n/i18n';
import { type Account, useAccount } from '@/state/account';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';
import { useBusyState } from '@/ui/useBusyState';

import { SignInForm } from './SignInForm';

function DeletionScope({ account: { email, lastBackupAt } }: { account: Account }): ReactNode {
  return (
    <>
      <Text variant="instruction">{t('account.delete.intro')}</Text>
      <ListCard>
        <ListRow
          icon="phone-portrait-outline"
          title={t('account.delete.phone')}
          subtitle={t('account.delete.phoneHint')}
        />
        {email !== undefined && (
          <ListRow icon="cloud-outline" title={t('account.delete.account')} subtitle={email} />
        )}
      </ListCard>
      {email === undefined && lastBackupAt !== undefined && (
        <Callout
          tone="accent"
          icon="cloud-outline"
          title={t('account.delete.signedOut')}
          message={t('account.delete.signedOutHint')}
          action={{ label: t('account.backup.signIn'), onPress: () => router.push('/sign-in') }}
        />
      )}
      <Callout
        tone="premium"
        icon="ribbon-outline"
        title={t('account.delete.packs')}
        message={t('account.delete.packsHint')}
      />
    </>
  );
}

function DeleteData({ account }: { account: Account }): ReactNode {
  const runCommand = useRunCommand();
  const { showDialog, showToast } = useOverlay();
  const [isBusy, runTask] = useBusyState();
  const [attempt, setAttempt] = useState<{ outcome?: DeletionOutcome; email?: string }>({});

  async function runDeletion(email: string | undefined): Promise<void> {
    const { value: outcome } = await runCommand(deleteMyData, {
      includesAccount: email !== undefined,
    });
    setAttempt({ outcome, email });
    if (outcome !== 'deleted') return;
    // The wipe includes the cached ownership, and packs belong to the store account.
    void runCommand(refreshOwnership);
    router.dismissTo('/');
    showToast({ icon: 'checkmark-circle', message: t('account.delete.done') });
  }

  async function handleVerified(session: Session): Promise<void> {
    const { isSuccess } = await runCommand(startSession, session);
    if (isSuccess) await runDeletion(session.email);
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('account.delete.confirmTitle'),
      message: t('account.delete.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => runTask(() => runDeletion(account.email)),
    });
  }

  if (attempt.outcome === 'sessionExpired') {
    return (
      <SignInForm
        intro={{
          title: t('account.delete.signInTitle'),
          message: t('account.delete.signInMessage'),
        }}
        requiredEmail={attempt.email}
        onVerified={handleVerified}
      />
    );
  }
  return (
    <Screen
      header={<StackHeader title={t('account.delete.title')} />}
      footer={
        <Button
          variant="danger"
          label={t('account.delete.action')}
          isBusy={isBusy}
          onPress={confirmDeletion}
        />
      }
    >
      {(attempt.outcome === 'unreachable' || attempt.outcome === 'refused') && (
        <Callout
          tone="danger"
          title={t('account.delete.failed')}
          message={t(`account.delete.${attempt.outcome}`)}
        />
      )}
      <DeletionScope account={account} />
    </Screen>
  );
}

export function DeleteDataScreen(): ReactNode {
  const query = useAccount();
  return (
    <QueryBoundary query={query}>{(account) => <DeleteData account={account} />}</QueryBoundary>
  );
}
