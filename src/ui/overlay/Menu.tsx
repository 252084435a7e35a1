import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n/i18n';

import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { ModalPanel } from './ModalPanel';
import type { MenuItem, MenuOptions } from './useOverlay';

export function Menu({ title, items, onClose }: MenuOptions & { onClose: () => void }): ReactNode {
  function handleSelect(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <ModalPanel
      title={title}
      footer={<Button label={t('common.cancel')} onPress={onClose} />}
      onDismiss={onClose}
    >
      <View>
        {items.map((item) => (
          <ListRow
            key={item.label}
            icon={item.icon}
            title={item.label}
            subtitle={item.description}
            color={item.isDestructive ? 'danger' : 'text'}
            trailing={null}
            onPress={() => handleSelect(item)}
          />
        ))}
      </View>
    </ModalPanel>
  );
}
