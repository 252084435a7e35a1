import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';
import { getFontStyle, getMaxSystemScale, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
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
  const { colors, sizeScale } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxSystemScale(variant)}
      style={[
        getFontStyle(variant, sizeScale),
        { color: colors[color], textAlign: align, flex },
        style,
      ]}
      {...props}
    />
  );
}
