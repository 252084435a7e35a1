import { t } from '@/i18n/i18n';
import { type MenuItem, useOverlay } from '@/ui/overlay/useOverlay';
import { useScopedToast } from '@/ui/overlay/useScopedToast';

interface RowOperations<Values> {
  rowCount: number;
  move: (fromIndex: number, toIndex: number) => void;
  remove: (index: number) => void;
  insert: (index: number, values: Values, options: { shouldFocus: boolean }) => void;
}

/** Returns a function that opens the menu of an ingredient or stage row. `rowItems` come first. */
export function useRowMenu<Values>({
  rowCount,
  move,
  remove,
  insert,
}: RowOperations<Values>): (
  index: number,
  name: string,
  values: Values,
  rowItems?: MenuItem[],
) => void {
  const { showMenu } = useOverlay();
  const { showToast } = useScopedToast();

  return (index, name, values, rowItems = []) => {
    function handleRemove(): void {
      remove(index);
      showToast({
        message: t('editor.row.removed', { name }),
        action: {
          label: t('common.undo'),
          onPress: () => insert(index, values, { shouldFocus: false }),
        },
      });
    }

    const items = [...rowItems];
    if (index > 0) {
      items.push({
        icon: 'arrow-up',
        label: t('editor.row.moveUp'),
        onPress: () => move(index, index - 1),
      });
    }
    if (index < rowCount - 1) {
      items.push({
        icon: 'arrow-down',
        label: t('editor.row.moveDown'),
        onPress: () => move(index, index + 1),
      });
    }
    items.push({
      icon: 'trash-outline',
      label: t('editor.row.remove'),
      isDestructive: true,
      onPress: handleRemove,
    });
    showMenu({ title: name, items });
  };
}
