// Flex containers whose gap is a spacing token.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { mapValues } from '@/lib/mapValues';
import { spacing } from '@/theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: LayoutProps): ReactNode {
  return (
    <View
      style={[
        gap && gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        flex !== undefined && { flex },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[rowStyles.row, isWrapping && rowStyles.wrapping, style]}
      {...props}
    />
  );
}

const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
  'space-evenly': { justifyContent: 'space-evenly' },
});

const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
