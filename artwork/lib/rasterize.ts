import { Resvg, type ResvgRenderOptions } from '@resvg/resvg-js';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

const FONT_FILES = [
  require.resolve('@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf'),
  require.resolve('@expo-google-fonts/nunito-sans/400Regular/NunitoSans_400Regular.ttf'),
  require.resolve('@expo-google-fonts/nunito-sans/700Bold/NunitoSans_700Bold.ttf'),
  require.resolve('@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf'),
];

/** Parses `svg` with the app's fonts only, so output does not depend on system fonts. */
export function createRasterizer(svg: ReactElement, widthPx?: number): Resvg {
  const options: ResvgRenderOptions = {
    font: { loadSystemFonts: false, fontFiles: FONT_FILES },
    fitTo: widthPx === undefined ? { mode: 'original' } : { mode: 'width', value: widthPx },
  };
  return new Resvg(renderToStaticMarkup(svg), options);
}
