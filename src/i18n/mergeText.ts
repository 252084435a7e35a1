import type { MergeChanges } from '@/lib/backup/mergeSnapshots';
import { COLLECTION_NAMES } from '@/lib/backup/snapshot';
import { sumBy } from '@/lib/math';

import type { Formatter } from './formatter';
import { t } from './i18n';

/** Says what came back, or returns undefined when nothing changed. */
export function describeMerges(
  { formatNumber }: Formatter,
  merges: readonly MergeChanges[],
): string | undefined {
  const items = COLLECTION_NAMES.flatMap((name) => {
    const count = sumBy(merges, (merge) => merge.upserts[name].length);
    return count > 0
      ? [t(`account.merge.items.${name}`, { count, formattedCount: formatNumber(count) })]
      : [];
  });
  const removedCount = sumBy(merges, (merge) => merge.removedIds.length);
  const conflictCount = sumBy(merges, (merge) => merge.conflictCount);
  const sentences = [
    items.length > 0 && t('account.merge.restored', { items: items.join(', ') }),
    removedCount > 0 && t('account.merge.removed', { count: removedCount }),
    conflictCount > 0 && t('account.merge.conflicts', { count: conflictCount }),
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}
