import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A figure above its label. */
export function Stat({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="number">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}
