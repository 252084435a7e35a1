import { type ReactNode, useState } from 'react';

import type { Lesson } from '@/lib/learn/lessons';
import { useLessonMedia } from '@/state/lessonMedia';
import { Screen } from '@/ui/screen/Screen';

import { LessonHeader } from './LessonHeader';
import { LessonText } from './LessonText';
import { MediaStatusCard } from './MediaStatusCard';
import { VideoPlayer } from './VideoPlayer';

export function VideoLesson({ lesson }: { lesson: Lesson }): ReactNode {
  const { uri, isLoading, refetch } = useLessonMedia(lesson);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  function handleRetry(): void {
    refetch();
    setHasPlaybackFailed(false);
  }

  return (
    <Screen header={<LessonHeader lesson={lesson} />}>
      {uri === undefined || hasPlaybackFailed ? (
        <MediaStatusCard lesson={lesson} isLoading={isLoading} onRetry={handleRetry} />
      ) : (
        <VideoPlayer lesson={lesson} url={uri} onFailure={() => setHasPlaybackFailed(true)} />
      )}
      <LessonText lesson={lesson} />
    </Screen>
  );
}
