import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { getFontStyle, type TextVariant } from '@/theme/typography';

import { Text, type TextProps } from './Text';

/** Advance widths in the number font, as fractions of the font size. */
const DIGIT_WIDTH = 0.61;
const PUNCTUATION_WIDTH = 0.28;

interface FittedNumberProps extends Pick<TextProps, 'align' | 'role'> {
  variant: TextVariant;
  children: string;
}

/** A large number on one line, shrunk where necessary to fit the width of its parent. */
export function FittedNumber({ variant, children, ...props }: FittedNumberProps): ReactNode {
  const { sizeScale } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(Infinity);

  const punctuationCount = children.match(/[\s.,:]/g)?.length ?? 0;
  const relativeWidth =
    (children.length - punctuationCount) * DIGIT_WIDTH + punctuationCount * PUNCTUATION_WIDTH;
  const unscaledWidth = relativeWidth * getFontStyle(variant, 1).fontSize;
  const scale = Math.min(sizeScale, availableWidth / unscaledWidth);

  return (
    <View
      style={{ alignSelf: 'stretch' }}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}
    >
      <Text allowFontScaling={false} style={getFontStyle(variant, scale)} {...props}>
        {children}
      </Text>
    </View>
  );
}
