import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import type { CatalogEntry } from '@/lib/ingredientCatalog';
import { spacing } from '@/theme/tokens';
import { Divider } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { useOverlay } from '@/ui/overlay/useOverlay';

interface IngredientSelectProps {
  entries: readonly CatalogEntry[];
  value: string;
  onChange: (name: string) => void;
}

/** The first row of a Card. It opens a menu of `entries`. */
export function IngredientSelect({ entries, value, onChange }: IngredientSelectProps): ReactNode {
  const { showMenu } = useOverlay();

  function handlePress(): void {
    showMenu({
      title: t('calculators.conversion.ingredient'),
      items: entries.map(({ name }) => ({
        label: name,
        icon: name === value ? 'radio-button-on' : 'radio-button-off',
        onPress: () => onChange(name),
      })),
    });
  }

  return (
    <Column style={{ marginTop: -spacing.md }}>
      <ListRow
        icon="basket-outline"
        title={value}
        aria-label={t('calculators.conversion.ingredientLabel', { name: value })}
        trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
        onPress={handlePress}
      />
      <Divider />
    </Column>
  );
}
