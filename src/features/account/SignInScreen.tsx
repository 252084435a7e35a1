import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';

import { backUpNow } from '@/commands/account/backup';
import { isDataFromOtherAccount, type Session, startSession } from '@/commands/account/session';
import { useReportBackup } from '@/components/useReportBackup';
import { t } from '@/i18n/i18n';
import { useServices } from '@/state/services';
import { useRunCommand } from '@/state/useRunCommand';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { goBack } from '@/ui/screen/goBack';

import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactNode {
  const { api } = useServices();
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const reportBackup = useReportBackup();
  const { showDialog } = useOverlay();

  function confirmMerge({ email }: Session): Promise<boolean> {
    return new Promise((resolve) =>
      showDialog({
        title: t('account.signIn.otherAccount.title'),
        message: t('account.signIn.otherAccount.message', { email }),
        confirmLabel: t('account.signIn.otherAccount.confirm'),
        onConfirm: () => resolve(true),
        onCancel: () => resolve(false),
      }),
    );
  }

  async function signInAndRestore(session: Session): Promise<void> {
    const { isSuccess } = await runCommand(startSession, session);
    if (!isSuccess) return;
    const { value: result } = await runCommand(backUpNow);
    if (result) reportBackup(result, 'requested');
  }

  async function handleVerified(session: Session): Promise<void> {
    const { value: needsConfirmation = true } = await runCommand(isDataFromOtherAccount, session);
    if (needsConfirmation && !(await confirmMerge(session))) void api.signOut(session.token);
    else await signInAndRestore(session);
    // The baker may have closed the screen while the requests ran.
    if (navigation.isFocused()) goBack();
  }

  return (
    <SignInForm
      intro={{ title: t('account.signIn.emailTitle'), message: t('account.signIn.emailMessage') }}
      onVerified={handleVerified}
    />
  );
}
