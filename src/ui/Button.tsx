import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ColorName } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';
import { borderWidth, controlHeight, motion, radius, shadowOffset, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'inverse' | 'danger' | 'link';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { fill?: ColorName; border?: ColorName; label: ColorName }
> = {
  primary: { fill: 'primary', border: 'outline', label: 'onFill' },
  secondary: { fill: 'surface', border: 'outline', label: 'text' },
  inverse: { fill: 'text', border: 'text', label: 'surface' },
  danger: { fill: 'danger', border: 'outline', label: 'onDanger' },
  link: { label: 'primaryStrong' },
};

interface ButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'isRepeatable' | 'isGuardedOnMount' | 'aria-label'
> {
  label: string;
  /** `primary` is a screen's one main button; `inverse` is the main button on a highlighted card. */
  variant?: ButtonVariant;
  size?: 'minimum' | 'button' | 'largeButton';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner. For network requests; local writes finish too quickly to need one. */
  isBusy?: boolean;
  flex?: number;
}

export function Button({
  label,
  variant = 'secondary',
  size = 'button',
  icon,
  trailingIcon,
  isDisabled,
  isBusy,
  flex,
  ...props
}: ButtonProps): ReactNode {
  const { colors, isDark, sizeScale } = useTheme();
  const { fill, border, label: labelColor } = VARIANT_COLORS[variant];
  const hasShadow = variant === 'primary' && !isDark && !isDisabled && !isBusy;

  const pressOffset = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pressOffset.get() }, { translateY: pressOffset.get() }],
  }));

  function animatePress(offset: number, duration: number): void {
    pressOffset.set(withTiming(hasShadow ? offset : 0, { duration }));
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      pressedOpacity={hasShadow ? 1 : undefined}
      onPressIn={() => animatePress(shadowOffset.button, motion.pressInMs)}
      onPressOut={() => animatePress(0, motion.pressOutMs)}
      style={{ flex }}
      {...props}
    >
      {hasShadow && <View style={[styles.shadow, { backgroundColor: colors.outline }]} />}
      <Animated.View
        style={[
          styles.face,
          flex !== undefined && styles.fullHeight,
          {
            minHeight: controlHeight[size] * sizeScale,
            backgroundColor: fill && colors[fill],
            borderColor: border ? colors[border] : 'transparent',
          },
          pressStyle,
        ]}
      >
        {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
        {icon && !isBusy && <Icon name={icon} color={labelColor} />}
        <Text
          variant={size === 'largeButton' ? 'buttonLarge' : 'button'}
          color={labelColor}
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={labelColor} />}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    minWidth: controlHeight.largeButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: borderWidth.outline,
  },
  // Only with `flex`: in a wrapping row, Yoga would grow the face to the height of all the lines.
  fullHeight: { flexGrow: 1 },
  shadow: {
    position: 'absolute',
    top: shadowOffset.button,
    left: shadowOffset.button,
    right: -shadowOffset.button,
    bottom: -shadowOffset.button,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
