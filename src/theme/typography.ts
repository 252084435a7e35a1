import type { TextStyle } from 'react-native';

import { mapValues } from '@/lib/mapValues';

import { fontFamily } from './fonts';

export type FontStyle = TextStyle & { fontSize: number; lineHeight: number };

const numberFont: TextStyle = { fontFamily: fontFamily.number, fontVariant: ['tabular-nums'] };

const typography = {
  titleLarge: { fontFamily: fontFamily.title, fontSize: 34, lineHeight: 38, letterSpacing: -0.7 },
  title: { fontFamily: fontFamily.title, fontSize: 26, lineHeight: 30, letterSpacing: -0.4 },
  titleSmall: { fontFamily: fontFamily.title, fontSize: 20, lineHeight: 24, letterSpacing: -0.2 },
  instruction: { fontFamily: fontFamily.regular, fontSize: 19, lineHeight: 27 },
  instructionBold: { fontFamily: fontFamily.bold, fontSize: 19, lineHeight: 27 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fontFamily.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 19 },
  captionBold: { fontFamily: fontFamily.extraBold, fontSize: 14, lineHeight: 19 },
  button: { fontFamily: fontFamily.extraBold, fontSize: 17, lineHeight: 22 },
  buttonLarge: { fontFamily: fontFamily.extraBold, fontSize: 20, lineHeight: 26 },
  label: {
    fontFamily: fontFamily.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: fontFamily.extraBold, fontSize: 12, lineHeight: 16 },
  numberHero: { ...numberFont, fontSize: 76, lineHeight: 84, letterSpacing: -3 },
  numberXLarge: { ...numberFont, fontSize: 60, lineHeight: 68, letterSpacing: -2.4 },
  numberLarge: { ...numberFont, fontSize: 42, lineHeight: 50, letterSpacing: -1.6 },
  number: { ...numberFont, fontSize: 26, lineHeight: 32, letterSpacing: -0.8 },
  numberSmall: { ...numberFont, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof typography;

const DISPLAY_FONT_SIZE = 26;

function scaleFontStyle(style: FontStyle, scale: number): FontStyle {
  return {
    ...style,
    fontSize: style.fontSize * scale,
    lineHeight: Math.round(style.lineHeight * scale),
    letterSpacing: (style.letterSpacing ?? 0) * scale,
  };
}

export function getFontStyle(variant: TextVariant, scale: number): FontStyle {
  return scaleFontStyle(typography[variant], scale);
}

export function getFontStyles(scale: number): Record<TextVariant, FontStyle> {
  return mapValues(typography, (style) => scaleFontStyle(style, scale));
}

/** Body text follows the system text size up to 200%; display sizes are large already. */
export function getMaxSystemScale(variant: TextVariant): number {
  return typography[variant].fontSize >= DISPLAY_FONT_SIZE ? 1.25 : 2;
}
