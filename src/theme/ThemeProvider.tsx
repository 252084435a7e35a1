import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { Settings } from '@/lib/settings';

import { createOnToneTheme, createTheme, type Theme, type Tone } from './theme';

const ThemeContext = createContext<Theme>(createTheme(false, false, true));

export function ThemeProvider({
  settings,
  children,
}: PropsWithChildren<{ settings: Settings }>): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
  const { isLargeTextEnabled, isHapticsEnabled } = settings;
  const theme = useMemo(
    () => createTheme(isDark, isLargeTextEnabled, isHapticsEnabled),
    [isDark, isLargeTextEnabled, isHapticsEnabled],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives its children the colours that are legible on the fill of `tone`. */
export function OnToneThemeProvider({
  tone,
  children,
}: PropsWithChildren<{ tone: Tone }>): ReactNode {
  const parentTheme = useTheme();
  const theme = useMemo(() => createOnToneTheme(parentTheme, tone), [parentTheme, tone]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
