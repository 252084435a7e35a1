import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import type { PackStatus } from '@/lib/learn/ownership';
import type { Pack } from '@/lib/learn/packs';
import { Badge } from '@/ui/Badge';
import { HighlightCard } from '@/ui/Card';
import { Illustration } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { IllustratedCard } from '../IllustratedCard';
import { CATEGORY_ILLUSTRATIONS } from '../recipeAppearance';

interface PackBadgeProps {
  status: PackStatus;
  price: string | undefined;
}

function PackBadge({ status, price }: PackBadgeProps): ReactNode {
  if (status === 'owned') {
    return <Badge tone="timer" icon="checkmark" label={t('learn.premium.owned')} />;
  }
  if (status === 'pending') {
    return <Badge tone="accent" icon="hourglass" label={t('learn.premium.pendingBadge')} />;
  }
  return <Badge tone="accent" isFilled icon="lock-closed" label={price ?? t('learn.locked')} />;
}

interface PackCardProps extends PackBadgeProps {
  pack: Pack;
  onPress: () => void;
}

export function PackCard({ pack, onPress, ...badgeProps }: PackCardProps): ReactNode {
  return (
    <IllustratedCard
      illustration={CATEGORY_ILLUSTRATIONS[pack.topic]}
      title={pack.title}
      subtitle={pack.tagline}
      onPress={onPress}
    >
      <PackBadge {...badgeProps} />
    </IllustratedCard>
  );
}

interface PackHeroCardProps extends PackBadgeProps {
  pack: Pack;
  onPress?: () => void;
}

export function PackHeroCard({ pack, onPress, ...badgeProps }: PackHeroCardProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <HighlightCard tone="premium" onPress={onPress}>
      <Row>
        <Column flex={1} gap="sm">
          <Column gap="xs">
            <Text variant="title">{pack.title}</Text>
            <Text variant="caption">{pack.tagline}</Text>
          </Column>
          <PackBadge {...badgeProps} />
        </Column>
        <Illustration name={CATEGORY_ILLUSTRATIONS[pack.topic].name} size={isCompact ? 56 : 88} />
      </Row>
    </HighlightCard>
  );
}
