// Waits for the fonts and the settings, then provides the theme, formats and overlays.
import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { FormatterProvider } from '@/i18n/FormatterProvider';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { useSettings } from '@/state/settings';
import { fontAssets } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { iconFontAssets } from '@/ui/Icon';
import { OverlayProvider } from '@/ui/overlay/OverlayProvider';
import { ErrorScreen } from '@/ui/screen/StatusScreens';

import { AppEffects } from './AppEffects';
import { RootStack } from './RootStack';

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const { data: settings, isError, refetch } = useSettings();
  // Without its fonts the app still works, in the system's.
  const isReady = (areFontsLoaded || fontError !== null) && (Boolean(settings) || isError);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider settings={settings ?? DEFAULT_SETTINGS}>
      {settings ? (
        <FormatterProvider weightUnit={settings.weightUnit} tempUnit={settings.tempUnit}>
          <OverlayProvider>
            <RootStack />
            <AppEffects />
          </OverlayProvider>
        </FormatterProvider>
      ) : (
        <ErrorScreen kind="loadError" onRetry={refetch} />
      )}
    </ThemeProvider>
  );
}

export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <ThemeProvider settings={DEFAULT_SETTINGS}>
      <ErrorScreen kind="crash" onRetry={retry} />
    </ThemeProvider>
  );
}
