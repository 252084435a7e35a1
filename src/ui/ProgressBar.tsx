import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clamp } from '@/lib/math';
import type { ColorName } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

/** Decorative: text beside the bar states the same value. */
export function ProgressBar({
  progressPct,
  color = 'timerStrong',
}: {
  progressPct: number;
  color?: ColorName;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${clamp(progressPct, 0, 100)}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 10,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  fill: { flex: 1, borderRadius: radius.pill },
}));
