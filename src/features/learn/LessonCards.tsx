import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LessonThumbnail } from '@/components/learn/LessonThumbnail';
import { formatCountdown } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import type { Lesson } from '@/lib/learn/lessons';
import { findLockedPack, type Ownership } from '@/lib/learn/ownership';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { LockedBadge } from './LockedBadge';
import { getPremiumHref } from './premiumRoute';

function LessonBadge({ durationSec }: Pick<Lesson, 'durationSec'>): ReactNode {
  if (durationSec === undefined) {
    return <Badge tone="accent" icon="image" label={t('learn.lesson.kinds.infographic')} />;
  }
  return <Badge tone="timer" icon="play" label={formatCountdown(durationSec).replace(/^0/, '')} />;
}

function LessonCard({ lesson, ownership }: { lesson: Lesson; ownership: Ownership }): ReactNode {
  const isCompact = useIsCompactLayout();
  const lockedPack = findLockedPack(ownership, lesson.packId);
  return (
    <Card
      style={isCompact ? styles.listCard : styles.gridCard}
      onPress={() => router.push(lockedPack ? getPremiumHref(lockedPack) : `/lessons/${lesson.id}`)}
    >
      <LessonThumbnail lessonId={lesson.id} width={isCompact ? 96 : '100%'} />
      <Column gap="xs" justify="space-between" style={styles.text}>
        <Text variant="bodyBold">{lesson.title}</Text>
        {lockedPack ? <LockedBadge /> : <LessonBadge durationSec={lesson.durationSec} />}
      </Column>
    </Card>
  );
}

interface LessonCardsProps {
  lessons: Lesson[];
  ownership: Ownership;
}

/** Side by side, or stacked in a compact layout. */
export function LessonCards({ lessons, ownership }: LessonCardsProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Column gap="betweenCards" style={!isCompact && styles.grid}>
      {lessons.map((lesson) => (
        <LessonCard key={lesson.id} lesson={lesson} ownership={ownership} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  gridCard: { flex: 1, gap: spacing.sm },
  listCard: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1 },
});
