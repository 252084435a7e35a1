import type { PropsWithChildren, ReactNode } from 'react';

import type { Tone } from '@/theme/theme';
import { Card } from '@/ui/Card';
import { type IllustrationName, IllustrationTile } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

interface IllustratedCardProps extends PropsWithChildren {
  illustration: { name: IllustrationName; tone: Tone };
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A list card with an illustration tile. Children go under the subtitle. */
export function IllustratedCard({
  illustration,
  title,
  subtitle,
  onPress,
  children,
}: IllustratedCardProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Card onPress={onPress}>
      <Row gap="betweenCards">
        <IllustrationTile {...illustration} size={isCompact ? 56 : 84} />
        <Column flex={1} gap="xs">
          <Text variant="titleSmall" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          {children}
        </Column>
      </Row>
    </Card>
  );
}
