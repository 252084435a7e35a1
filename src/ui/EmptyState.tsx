import type { PropsWithChildren, ReactNode } from 'react';

import type { Tone } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { HighlightCard } from './Card';
import { Illustration, type IllustrationName, IllustrationTile } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';
import { useIsCompactLayout } from './useIsCompactLayout';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Draws a highlighted card, for a screen's first use. Without a tone the state is plain. */
  tone?: Tone;
}

/** An illustration, one sentence and, as children, the buttons for the next step. */
export function EmptyState({
  illustration,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const content = (
    <Column gap="md" align="center" style={{ marginBottom: spacing.sm }}>
      {tone ? (
        <Illustration name={illustration} size={isCompact ? 72 : 160} />
      ) : (
        <IllustrationTile name={illustration} size={isCompact ? 72 : 112} tone="accent" />
      )}
      <Text role="heading" variant={tone && !isCompact ? 'titleLarge' : 'title'} align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );

  if (tone) {
    return (
      <HighlightCard tone={tone}>
        {content}
        {children}
      </HighlightCard>
    );
  }
  return (
    <Column gap="md" style={{ paddingVertical: spacing.xl }}>
      {content}
      {children}
    </Column>
  );
}
