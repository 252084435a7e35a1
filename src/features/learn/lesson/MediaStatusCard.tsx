import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { LessonThumbnail } from '@/components/learn/LessonThumbnail';
import { t } from '@/i18n/i18n';
import type { Lesson } from '@/lib/learn/lessons';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';

const THUMBNAIL_WIDTH = 180;

interface MediaStatusCardProps {
  lesson: Lesson;
  isLoading: boolean;
  onRetry: () => void;
}

/** The loading and unavailable states of a lesson's media. */
export function MediaStatusCard({ lesson, isLoading, onRetry }: MediaStatusCardProps): ReactNode {
  const { colors } = useTheme();
  const thumbnail = <LessonThumbnail lessonId={lesson.id} width={THUMBNAIL_WIDTH} />;

  if (isLoading) {
    return (
      <Card style={styles.loading}>
        {thumbnail}
        <ActivityIndicator
          size="large"
          color={colors.primaryStrong}
          aria-label={t('common.loading')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Column role="alert" gap="md" align="center" style={styles.message}>
        {thumbnail}
        <Text variant="title" align="center">
          {t('learn.lesson.unavailable.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`learn.lesson.unavailable.${lesson.kind}`)}
        </Text>
      </Column>
      <Button variant="primary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // A video's aspect ratio, so that the text below does not move when the player appears.
  loading: { aspectRatio: 4 / 5, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  message: { paddingVertical: spacing.sm },
});
