import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { findLesson } from '@/lib/learn/lessons';
import { ListRow } from '@/ui/ListRow';

/** Renders nothing for an unknown `lessonId`, which a backup from a newer version can hold. */
export function LessonLink({ lessonId }: { lessonId: string }): ReactNode {
  const lesson = findLesson(lessonId);
  if (!lesson) return null;
  return (
    <ListRow
      icon={lesson.kind === 'video' ? 'play-circle' : 'image'}
      color="primaryStrong"
      title={t(`learn.lesson.links.${lesson.kind}`, { title: lesson.title })}
      onPress={() => router.push(`/lessons/${lesson.id}`)}
    />
  );
}
