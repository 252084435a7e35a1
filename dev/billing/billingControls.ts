import { PRODUCT_IDS } from '@/lib/learn/packs';
import type { CheckoutOutcome } from '@/services/billing/billing';

import type { DevControl } from '../controls';
import { INITIAL_STORE_STATE, type StandInBilling } from './standInBilling';

const OUTCOMES_BY_LABEL: Record<string, CheckoutOutcome> = {
  Succeeds: 'purchased',
  'Is cancelled': 'cancelled',
  'Is refused': 'refused',
  'Needs approval': 'pending',
  'Is already owned': 'alreadyOwned',
};

const STATE_CHANGES_BY_LABEL = {
  'Refund all packs': { ownedProductIds: [] },
  'Buy all packs on another phone': { restorableProductIds: PRODUCT_IDS },
  Unreachable: { isReachable: false },
  Reachable: { isReachable: true },
  Reset: INITIAL_STORE_STATE,
};

export function createBillingControls(billing: StandInBilling): DevControl[] {
  return [
    ...Object.entries(OUTCOMES_BY_LABEL).map(([label, purchaseOutcome]) => ({
      group: 'Purchase',
      label,
      keepsAppMounted: true,
      run: () => billing.updateState({ purchaseOutcome }),
    })),
    {
      group: 'Store',
      label: 'Approve pending purchases',
      keepsAppMounted: true,
      run: billing.approvePendingPurchases,
    },
    ...Object.entries(STATE_CHANGES_BY_LABEL).map(([label, changes]) => ({
      group: 'Store',
      label,
      run: () => billing.updateState(changes),
    })),
  ];
}
