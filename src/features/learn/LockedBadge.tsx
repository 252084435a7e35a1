import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { Badge } from '@/ui/Badge';

export function LockedBadge(): ReactNode {
  return <Badge tone="premium" icon="lock-closed" label={t('learn.locked')} />;
}
