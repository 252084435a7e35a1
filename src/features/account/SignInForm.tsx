import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Session } from '@/commands/account/session';
import { formatCountdown } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import { MS_PER_SEC } from '@/lib/time';
import { useClockValue } from '@/state/clock';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form/TextField';
import { IntroCard } from '@/ui/IntroCard';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';

import { type SignInSteps, useSignInSteps } from './useSignInSteps';

function ResendButton({ resendAt, onPress }: { resendAt: number; onPress: () => void }): ReactNode {
  const waitSec = useClockValue((now) => Math.max(0, Math.ceil((resendAt - now) / MS_PER_SEC)));
  const label =
    waitSec > 0
      ? t('account.signIn.resendIn', { time: formatCountdown(waitSec) })
      : t('account.signIn.resend');
  return <Button size="minimum" label={label} isDisabled={waitSec > 0} onPress={onPress} />;
}

function EmailField({ steps, isEditable }: { steps: SignInSteps; isEditable: boolean }): ReactNode {
  return (
    <TextField
      label={t('account.signIn.email')}
      placeholder={t('account.signIn.emailPlaceholder')}
      value={steps.email}
      error={steps.error}
      readOnly={!isEditable}
      autoFocus={isEditable}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onChangeText={steps.changeEmail}
      onSubmitEditing={steps.requestCode}
    />
  );
}

function CodeField({ steps }: { steps: SignInSteps }): ReactNode {
  return (
    <TextField
      label={t('account.signIn.code')}
      value={steps.code}
      error={steps.error}
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      textVariant="number"
      textAlign="center"
      onChangeText={steps.changeCode}
    />
  );
}

interface SignInFormProps {
  intro: { title: string; message: string };
  /** Restricts the form to one account. */
  requiredEmail?: string;
  onVerified: (session: Session) => Promise<void>;
}

export function SignInForm({ intro, requiredEmail, onVerified }: SignInFormProps): ReactNode {
  const steps = useSignInSteps(requiredEmail ?? '', onVerified);
  const { email, resendAt, isBusy } = steps;
  const header = <StackHeader backIcon="close" title={t('account.signIn.title')} />;

  if (resendAt === undefined) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            variant="primary"
            label={t('account.signIn.sendCode')}
            isBusy={isBusy}
            onPress={steps.requestCode}
          />
        }
      >
        <IntroCard illustration="jar" {...intro} />
        <EmailField steps={steps} isEditable={requiredEmail === undefined} />
        <Button
          variant="link"
          size="minimum"
          label={t('account.signIn.privacy')}
          onPress={() => router.push('/privacy')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="primary"
          label={t('account.signIn.title')}
          isBusy={isBusy}
          onPress={steps.submitCode}
        />
      }
    >
      <IntroCard
        illustration="baguette"
        title={t('account.signIn.codeTitle')}
        message={t('account.signIn.codeMessage', { email: email.trim() })}
      />
      <CodeField steps={steps} />
      <ResendButton resendAt={resendAt} onPress={steps.requestCode} />
      {requiredEmail === undefined && (
        <Button
          variant="link"
          size="minimum"
          label={t('account.signIn.changeEmail')}
          onPress={steps.returnToEmail}
        />
      )}
    </Screen>
  );
}
