import type { ReactNode } from 'react';

import { LessonLink } from '@/components/learn/LessonLink';
import { useFormatter } from '@/i18n/FormatterProvider';
import type { Stage } from '@/lib/recipe';
import { Text } from '@/ui/Text';

export function StageInstructions({ stage }: { stage: Stage }): ReactNode {
  const { formatTemperatureTokens } = useFormatter();
  return (
    <>
      {stage.instructions !== '' && (
        <Text variant="instruction">{formatTemperatureTokens(stage.instructions)}</Text>
      )}
      {stage.lessonId !== undefined && <LessonLink lessonId={stage.lessonId} />}
    </>
  );
}
