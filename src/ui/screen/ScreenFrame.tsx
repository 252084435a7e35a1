import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

/** The background, the top safe area and a header that does not scroll. */
export function ScreenFrame({
  header,
  children,
}: PropsWithChildren<{ header?: ReactNode }>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <View style={styles.header}>{header}</View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.betweenCards,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.md,
    paddingBottom: 10,
  },
}));
