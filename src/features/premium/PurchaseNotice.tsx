import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import type { PackStatus } from '@/lib/learn/ownership';
import { Callout } from '@/ui/Callout';

interface PurchaseNoticeProps {
  status: PackStatus;
  isStoreUnavailable: boolean;
  onRetry: () => void;
}

/** Explains a pending or revoked purchase, and a missing price. */
export function PurchaseNotice({
  status,
  isStoreUnavailable,
  onRetry,
}: PurchaseNoticeProps): ReactNode {
  if (status === 'owned') return null;
  return (
    <>
      {status !== 'available' && (
        <Callout
          tone="accent"
          icon={status === 'pending' ? 'hourglass-outline' : 'lock-closed-outline'}
          title={t(`learn.premium.${status}.title`)}
          message={t(`learn.premium.${status}.message`)}
        />
      )}
      {isStoreUnavailable && (
        <Callout
          tone="danger"
          icon="cloud-offline-outline"
          title={t('learn.premium.unavailable.title')}
          message={t('learn.premium.unavailable.message')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
    </>
  );
}
