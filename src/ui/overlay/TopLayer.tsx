import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws above every screen. On iOS a sheet is a native modal, which covers the root view. */
export function TopLayer({
  isModal,
  children,
}: PropsWithChildren<{ isModal: boolean }>): ReactNode {
  const content = <View style={[StyleSheet.absoluteFill, styles.layer]}>{children}</View>;
  if (Platform.OS !== 'ios') return content;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {content}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
});
