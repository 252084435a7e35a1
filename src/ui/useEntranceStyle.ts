import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

/** Fades a view in while it springs up by `distance`. With reduced motion only the fade plays. */
export function useEntranceStyle(distance: number): AnimatedStyle<ViewStyle> {
  const opacity = useSharedValue(0);
  const translateY = useSharedValue(distance);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: motion.fadeMs, reduceMotion: ReduceMotion.Never }));
    translateY.set(withSpring(0, { ...motion.spring, overshootClamping: true }));
  }, [opacity, translateY]);

  return useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: translateY.get() }],
  }));
}
