import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/ThemeProvider';
import { borderWidth, controlHeight, radius, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const CHIP_HIT_SLOP = (controlHeight.minimum - controlHeight.chip) / 2;

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'onLayout'> {
  label: string;
  /** When defined, the chip is a radio button; otherwise it is an action. */
  isSelected?: boolean;
  isStretched?: boolean;
}

export function Chip({ label, isSelected, isStretched, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      isRepeatable
      hitSlop={CHIP_HIT_SLOP}
      {...props}
      style={[styles.chip, isSelected && styles.selected, isStretched && styles.stretched]}
    >
      <Text variant="captionBold" color={isSelected ? 'onFill' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, sizeScale }) => ({
  chip: {
    minHeight: controlHeight.chip * sizeScale,
    minWidth: controlHeight.minimum,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.insideCard - borderWidth.thin,
    borderRadius: radius.pill,
    borderWidth: borderWidth.thin,
    borderColor: colors.fieldOutline,
  },
  selected: {
    paddingHorizontal: spacing.insideCard - borderWidth.outline,
    borderWidth: borderWidth.outline,
    borderColor: colors.outline,
    backgroundColor: colors.accent,
  },
  stretched: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
