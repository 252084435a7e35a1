import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { Row } from '../Layout';

const MIN_FIELD_WIDTH = 92;

/** Fields of equal width side by side. They wrap when the text is too large for one row. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { sizeScale } = useTheme();
  const flexBasis = MIN_FIELD_WIDTH * fontScale * sizeScale;
  return (
    <Row gap="md" align="flex-start" isWrapping>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ flexGrow: 1, flexBasis }}>
            {child}
          </View>
        ))}
    </Row>
  );
}
