import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mapValues } from '@/lib/mapValues';
import type { ColorName } from '@/theme/theme';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { getFontStyles, getMaxSystemScale, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof alignStyles;
  flex?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  flex,
  style,
  ...props
}: TextProps): ReactNode {
  const fontStyles = useFontStyles();
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxSystemScale(variant)}
      style={[
        fontStyles[variant],
        colorStyles[color],
        align && alignStyles[align],
        flex !== undefined && { flex },
        style,
      ]}
      {...props}
    />
  );
}

const useFontStyles = createThemedStyles(({ sizeScale }) => getFontStyles(sizeScale));
const useColorStyles = createThemedStyles(({ colors }) =>
  mapValues(colors, (color) => ({ color })),
);
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
