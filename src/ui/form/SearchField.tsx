import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n/i18n';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { spacing } from '@/theme/tokens';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  return (
    <TextField
      isInline
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={20} color="textSecondary" />}
      trailing={
        value !== '' && (
          <View style={{ marginRight: -spacing.md }}>
            <IconButton
              variant="plain"
              icon="close-circle"
              label={t('common.clearSearch')}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}
