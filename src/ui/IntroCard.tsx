import type { PropsWithChildren, ReactNode } from 'react';

import { HighlightCard } from './Card';
import { Illustration, type IllustrationName } from './Illustration';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useIsCompactLayout } from './useIsCompactLayout';

export interface IntroCardProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** A highlighted card that says what a screen is for. Children go under the text. */
export function IntroCard({ illustration, title, message, children }: IntroCardProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <HighlightCard tone="accent">
      <Row>
        <Column flex={1} gap="xs">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text>{message}</Text>
        </Column>
        {!isCompact && <Illustration name={illustration} size={96} />}
      </Row>
      {children}
    </HighlightCard>
  );
}
