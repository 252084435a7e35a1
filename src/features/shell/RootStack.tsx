import {
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';

import { useTheme } from '@/theme/ThemeProvider';

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export function RootStack(): ReactNode {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <NavigationThemeProvider
      value={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : SCREEN_OPTIONS
        }
      />
    </NavigationThemeProvider>
  );
}
