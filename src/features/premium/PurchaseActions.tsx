import { type ReactNode, useState } from 'react';

import { buyPack, redeemCode, restorePacks } from '@/commands/purchases';
import { t } from '@/i18n/i18n';
import type { Pack } from '@/lib/learn/packs';
import type { CheckoutOutcome } from '@/services/billing/billing';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { useOverlay } from '@/ui/overlay/useOverlay';

import { useSignedInRestore } from './useSignedInRestore';

const OUTCOME_ICONS: Record<CheckoutOutcome, IconName> = {
  purchased: 'lock-open',
  alreadyOwned: 'lock-open',
  pending: 'hourglass',
  cancelled: 'close-circle',
  refused: 'alert-circle',
  unreachable: 'cloud-offline',
};

interface PurchaseActionsProps {
  pack: Pack;
  isOwned: boolean;
  price: string | undefined;
  isPriceLoading: boolean;
}

/** Buy, Restore and Redeem code. One store flow runs at a time. */
export function PurchaseActions({
  pack,
  isOwned,
  price,
  isPriceLoading,
}: PurchaseActionsProps): ReactNode {
  const runCommand = useRunCommand();
  const { showToast } = useOverlay();
  const [activeAction, setActiveAction] = useState<'buy' | 'restore' | 'redeem'>();
  const isStoreBusy = activeAction !== undefined;

  async function handleBuy(): Promise<void> {
    setActiveAction('buy');
    const { value: outcome } = await runCommand(buyPack, pack);
    setActiveAction(undefined);
    if (outcome === undefined) return;
    showToast({
      icon: OUTCOME_ICONS[outcome],
      message: t(`learn.premium.outcomes.${outcome}`, { pack: pack.title }),
    });
  }

  async function handleRedeem(): Promise<void> {
    setActiveAction('redeem');
    await runCommand(redeemCode);
    setActiveAction(undefined);
  }

  const handleRestore = useSignedInRestore(async () => {
    setActiveAction('restore');
    const { value: count } = await runCommand(restorePacks);
    setActiveAction(undefined);
    if (count !== undefined) showToast({ message: t('learn.premium.restored', { count }) });
  });

  return (
    <Column gap="xs">
      {!isOwned && (
        <Button
          variant="primary"
          label={price ? t('learn.premium.buyForPrice', { price }) : t('learn.premium.buy')}
          isBusy={activeAction === 'buy' || isPriceLoading}
          isDisabled={isStoreBusy || price === undefined}
          onPress={handleBuy}
        />
      )}
      <Row justify="space-evenly" isWrapping>
        <Button
          variant="link"
          size="minimum"
          label={t('learn.premium.restore')}
          isBusy={activeAction === 'restore'}
          isDisabled={isStoreBusy}
          onPress={handleRestore}
        />
        <Button
          variant="link"
          size="minimum"
          label={t('learn.premium.redeem')}
          isBusy={activeAction === 'redeem'}
          isDisabled={isStoreBusy}
          onPress={handleRedeem}
        />
      </Row>
    </Column>
  );
}
