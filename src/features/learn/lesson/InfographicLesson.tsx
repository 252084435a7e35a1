import { type ReactNode, useState } from 'react';

import { t } from '@/i18n/i18n';
import type { Lesson } from '@/lib/learn/lessons';
import { useLessonMedia } from '@/state/lessonMedia';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/screen/Screen';

import { InfographicViewer } from './InfographicViewer';
import { LessonHeader } from './LessonHeader';
import { LessonText } from './LessonText';
import { MediaStatusCard } from './MediaStatusCard';

export function InfographicLesson({ lesson }: { lesson: Lesson }): ReactNode {
  const { uri, isLoading, refetch } = useLessonMedia(lesson);
  const [isTextSelected, setIsTextSelected] = useState(false);
  const hasImage = uri !== undefined;

  if (hasImage && !isTextSelected) {
    return (
      <InfographicViewer lesson={lesson} uri={uri} onShowText={() => setIsTextSelected(true)} />
    );
  }
  return (
    <Screen
      header={<LessonHeader lesson={lesson} />}
      footer={
        hasImage && (
          <Button
            size="minimum"
            icon="image-outline"
            isGuardedOnMount
            label={t('learn.lesson.showPicture')}
            onPress={() => setIsTextSelected(false)}
          />
        )
      }
    >
      {!hasImage && <MediaStatusCard lesson={lesson} isLoading={isLoading} onRetry={refetch} />}
      <LessonText lesson={lesson} />
    </Screen>
  );
}
