import { useState } from 'react';

import type { Session } from '@/commands/account/session';
import { formatApproximateDuration, formatDurationSec } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import { MS_PER_SEC, SEC_PER_MIN } from '@/lib/time';
import type { ApiFailure } from '@/services/api/api';
import { tickClock } from '@/state/clock';
import { useServices } from '@/state/services';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { useBusyState } from '@/ui/useBusyState';

const CODE_LENGTH = 6;
/** Catches a typo while offline. The server applies the full rule. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

export interface SignInSteps {
  email: string;
  code: string;
  /** Defined in the code step: the time from which another code can be requested. */
  resendAt: number | undefined;
  error: string | undefined;
  isBusy: boolean;
  changeEmail: (text: string) => void;
  changeCode: (text: string) => void;
  requestCode: () => void;
  submitCode: () => void;
  returnToEmail: () => void;
}

function describeFailure({ code, retryAfterSec = SEC_PER_MIN }: ApiFailure): string {
  switch (code) {
    case 'rate_limited': {
      const time =
        retryAfterSec < SEC_PER_MIN
          ? formatDurationSec(retryAfterSec)
          : formatApproximateDuration(Math.ceil(retryAfterSec / SEC_PER_MIN));
      return t('account.signIn.errors.rate_limited', { time });
    }
    case 'invalid_request':
    case 'code_incorrect':
    case 'code_expired':
    case 'mail_unavailable':
    case 'unreachable':
      return t(`account.signIn.errors.${code}`);
    default:
      return t('account.signIn.errors.other');
  }
}

/** The state of signing in: first the email, then the code that was sent to it. */
export function useSignInSteps(
  initialEmail: string,
  onVerified: (session: Session) => Promise<void>,
): SignInSteps {
  const { api } = useServices();
  const { showToast } = useOverlay();
  const [isBusy, runTask] = useBusyState();
  const [email, setEmail] = useState(initialEmail);
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState<number>();
  const [error, setError] = useState<string>();

  async function requestCode(): Promise<void> {
    if (!EMAIL_PATTERN.test(email.trim())) {
      return setError(t('account.signIn.errors.invalid_request'));
    }
    const result = await api.requestCode(email.trim());
    if (!result.isSuccess) return setError(describeFailure(result));
    if (resendAt !== undefined) showToast({ icon: 'mail', message: t('account.signIn.resent') });
    setError(undefined);
    setCode('');
    setResendAt(Date.now() + result.data.resendAfterSec * MS_PER_SEC);
    tickClock();
  }

  async function verifyCode(digits: string): Promise<void> {
    if (digits.length !== CODE_LENGTH) return setError(t('account.signIn.errors.incompleteCode'));
    const result = await api.verifyCode(email.trim(), digits);
    if (!result.isSuccess) return setError(describeFailure(result));
    await onVerified(result.data);
  }

  return {
    email,
    code,
    resendAt,
    error,
    isBusy,
    requestCode: () => runTask(requestCode),
    submitCode: () => runTask(() => verifyCode(code)),
    changeEmail: (text) => {
      setEmail(text);
      setError(undefined);
    },
    changeCode: (text) => {
      // Pasted text can hold spaces, or the whole sentence around the code.
      const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      setCode(digits);
      setError(undefined);
      if (digits.length === CODE_LENGTH && digits !== code) void runTask(() => verifyCode(digits));
    },
    returnToEmail: () => {
      setResendAt(undefined);
      setError(undefined);
    },
  };
}
