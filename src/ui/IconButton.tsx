import type { ReactNode } from 'react';

import { type ColorName, getBoxShadow } from '@/theme/theme';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { borderWidth, controlHeight, radius, shadowOffset, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export const FLOATING_BUTTON_SIZE = 62;

const ICON_COLORS = {
  outlined: 'text',
  plain: 'textSecondary',
  floating: 'onFill',
} satisfies Record<string, ColorName>;

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'isRepeatable'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  isDisabled,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.plain, styles[variant]]}
      {...props}
    >
      <Icon name={icon} size={variant === 'floating' ? 32 : 24} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  plain: {
    width: controlHeight.minimum,
    height: controlHeight.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    width: controlHeight.minimum * theme.sizeScale,
    height: controlHeight.minimum * theme.sizeScale,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.outline,
    borderWidth: borderWidth.outline,
    borderRadius: radius.button,
  },
  floating: {
    position: 'absolute',
    right: spacing.screenMargin,
    bottom: spacing.insideCard,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    backgroundColor: theme.colors.accent,
    borderColor: theme.colors.outline,
    borderWidth: borderWidth.outline,
    borderRadius: radius.pill,
    boxShadow: getBoxShadow(theme, shadowOffset.button),
  },
}));
