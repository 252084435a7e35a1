import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

const MIN_REGULAR_WIDTH = 340;

/** True on a narrow phone or with large text, where rows stack and decoration gives way to text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { sizeScale } = useTheme();
  return width / (fontScale * sizeScale) < MIN_REGULAR_WIDTH;
}
