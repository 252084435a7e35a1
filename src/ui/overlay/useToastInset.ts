import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useOverlay } from './useOverlay';

/** Returns an onLayout handler for a bottom bar. Toasts stay above it while its screen has focus. */
export function useToastInset(): (event: LayoutChangeEvent) => void {
  const { setToastInset } = useOverlay();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    setToastInset(height);
    return () => setToastInset(0);
  }, [isFocused, height, setToastInset]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}
