import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { t } from '@/i18n/i18n';
import { useAccount } from '@/state/account';
import { useOverlay } from '@/ui/overlay/useOverlay';

/**
 * Returns a function that calls `restore` at once when signed in. Otherwise it asks for sign-in,
 * and calls `restore` on the return to this screen if the sign-in succeeded.
 */
export function useSignedInRestore(restore: () => void): () => void {
  const account = useAccount();
  const isFocused = useIsFocused();
  const { showDialog } = useOverlay();
  const isAwaitingSignInRef = useRef(false);

  const handleFocus = useEffectEvent(async () => {
    if (!isAwaitingSignInRef.current) return;
    isAwaitingSignInRef.current = false;
    // The sign-in screen can close before the account query has been refetched.
    const { data } = await account.refetch();
    if (data?.email !== undefined) restore();
  });

  useEffect(() => {
    if (isFocused) void handleFocus();
  }, [isFocused]);

  function openSignIn(): void {
    isAwaitingSignInRef.current = true;
    router.push('/sign-in');
  }

  function requestSignIn(): void {
    showDialog({
      title: t('learn.premium.signIn.title'),
      message: t('learn.premium.signIn.message'),
      confirmLabel: t('learn.premium.signIn.confirm'),
      onConfirm: openSignIn,
    });
  }

  return account.data?.email === undefined ? requestSignIn : restore;
}
