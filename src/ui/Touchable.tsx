import { type ReactNode, useEffect, useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity } from '@/theme/tokens';

import { useHaptics } from './useHaptics';

const DOUBLE_TAP_INTERVAL_MS = 500;

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: () => void;
  /** Accepts taps in quick succession, as steppers and toggles must. */
  isRepeatable?: boolean;
  /** For a control that appears under the finger, where it would receive half of a double tap. */
  isGuardedOnMount?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedOpacity?: number;
  children?: ReactNode;
}

/** The base of every control: pressed feedback, a haptic, and one action per double tap. */
export function Touchable({
  onPress,
  isRepeatable,
  isGuardedOnMount,
  style,
  pressedOpacity = opacity.pressed,
  ...props
}: TouchableProps): ReactNode {
  const playHaptic = useHaptics();
  const lastPressAt = useRef(-Infinity);

  useEffect(() => {
    if (isGuardedOnMount) lastPressAt.current = performance.now();
  }, [isGuardedOnMount]);

  function handlePress(): void {
    const now = performance.now();
    if (!isRepeatable && now - lastPressAt.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressAt.current = now;
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: pressedOpacity },
        props.disabled && { opacity: opacity.disabled },
      ]}
      {...props}
    />
  );
}
