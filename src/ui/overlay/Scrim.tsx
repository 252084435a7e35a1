import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { SCRIM_COLOR } from '@/theme/theme';

import { useEntranceStyle } from '../useEntranceStyle';

/** Hidden from screen readers, which use the panel's own close button. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const entranceStyle = useEntranceStyle(0);
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: SCRIM_COLOR }, entranceStyle]}
    >
      <Pressable tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
