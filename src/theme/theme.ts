import palettes from './colors.json';

type Palette = typeof palettes.light;
export type ColorName = keyof Palette;

/** The hues that have a fill and a `Muted` tint. */
export type Tone = 'primary' | 'accent' | 'timer' | 'premium' | 'danger';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  /** Multiplies text and control sizes. */
  sizeScale: number;
  isHapticsEnabled: boolean;
}

/** For surfaces that stay light in both themes: illustration tiles, dials and printed pages. */
export const lightColors: Palette = palettes.light;

export const SCRIM_COLOR = '#140C0899';

/** Text on a tone's fill. */
export const ON_TONE_COLORS: Record<Tone, ColorName> = {
  primary: 'onFill',
  accent: 'onFill',
  timer: 'onFill',
  premium: 'onPremium',
  danger: 'onDanger',
};

/** Text and lines in a tone, on its `Muted` tint or on a surface. */
export const STRONG_TONE_COLORS: Record<Tone, ColorName> = {
  primary: 'primaryStrong',
  accent: 'accentStrong',
  timer: 'timerStrong',
  premium: 'premium',
  danger: 'danger',
};

export function createTheme(
  isDark: boolean,
  isLargeTextEnabled: boolean,
  isHapticsEnabled: boolean,
): Theme {
  return {
    colors: isDark ? palettes.dark : palettes.light,
    isDark,
    sizeScale: isLargeTextEnabled ? 1.2 : 1,
    isHapticsEnabled,
  };
}

/** The theme of the content inside a filled card, where text takes the fill's contrast colour. */
export function createOnToneTheme(theme: Theme, tone: Tone): Theme {
  const textColor = theme.colors[ON_TONE_COLORS[tone]];
  return { ...theme, colors: { ...lightColors, text: textColor, textSecondary: textColor } };
}

/** Returns an unblurred offset shadow. The dark theme has none. */
export function getBoxShadow(
  theme: Theme,
  offset: number,
  color = theme.colors.outline,
): string | undefined {
  return theme.isDark ? undefined : `${offset}px ${offset}px 0px ${color}`;
}
