import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { findLesson } from '@/lib/learn/lessons';
import { NotFoundScreen } from '@/ui/screen/StatusScreens';

import { PackGuard } from '../PackGuard';
import { InfographicLesson } from './InfographicLesson';
import { VideoLesson } from './VideoLesson';

export function LessonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lesson = findLesson(id);
  if (!lesson) return <NotFoundScreen />;
  return (
    <PackGuard key={id} packId={lesson.packId}>
      {lesson.kind === 'video' ? (
        <VideoLesson lesson={lesson} />
      ) : (
        <InfographicLesson lesson={lesson} />
      )}
    </PackGuard>
  );
}
