import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeProvider';
import { borderWidth, radius } from '@/theme/tokens';

import { ListRow } from './ListRow';

export interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      isRepeatable
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 54,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: borderWidth.outline,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.surfaceMuted,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.outline,
    backgroundColor: colors.accent,
  },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.fieldOutline },
  checkedThumb: { backgroundColor: colors.onFill },
}));
