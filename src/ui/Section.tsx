import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren, Pick<ViewProps, 'onLayout'> {
  title: string;
  /** A control at the end of the title row. */
  accessory?: ReactNode;
}

export function Section({ title, accessory, onLayout, children }: SectionProps): ReactNode {
  return (
    <Column gap="md" onLayout={onLayout} style={{ marginTop: spacing.xs }}>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="titleSmall">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
