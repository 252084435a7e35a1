import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';

import { t } from '@/i18n/i18n';

import { Button } from './Button';
import { ListCard } from './Card';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 20;

interface PagedListCardProps<Item> extends PropsWithChildren {
  items: readonly Item[];
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactElement;
}

/** A ListCard for a list that can grow long inside a scrolling page. Children come last. */
export function PagedListCard<Item>({
  items,
  renderItem,
  children,
}: PagedListCardProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <ListCard>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="link"
          size="minimum"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {children}
    </ListCard>
  );
}
