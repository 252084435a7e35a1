import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="caption" color="danger" flex={1}>
        {message}
      </Text>
    </Row>
  );
}
