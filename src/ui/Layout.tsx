// Flex containers whose gap is a spacing token.
import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: LayoutProps): ReactNode {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex },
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
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
