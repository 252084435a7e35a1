import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_ZOOM, MIN_ZOOM, type Point } from '@/lib/learn/zoom';

interface PinchAreaProps extends PropsWithChildren {
  /** The zoom at which the children are laid out. */
  zoom: number;
  onPinchEnd: (zoom: number, focalPoint: Point) => void;
}

/** Scales its children on the UI thread during a pinch, until they are laid out at the new zoom. */
export function PinchArea({ zoom, onPinchEnd, children }: PinchAreaProps): ReactNode {
  const pinchScale = useSharedValue(1);
  const focalPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const pinchStyle = useAnimatedStyle(() => ({
    transformOrigin: [focalPoint.get().x, focalPoint.get().y, 0],
    transform: [{ scale: pinchScale.get() }],
  }));

  useLayoutEffect(() => {
    pinchScale.set(1);
  }, [pinchScale, zoom]);

  const pinchGesture = Gesture.Pinch()
    // Activates with the second finger, before a scroll view can claim the touches.
    .onTouchesDown(({ allTouches: [first, second] }, stateManager) => {
      if (!first || !second) return;
      focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      stateManager.activate();
    })
    .onUpdate(({ scale }) => pinchScale.set(clamp(scale, MIN_ZOOM / zoom, MAX_ZOOM / zoom)))
    .onEnd(({ scale }) => scheduleOnRN(onPinchEnd, zoom * scale, focalPoint.get()));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.clip}>
        <Animated.View style={[styles.content, pinchStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
