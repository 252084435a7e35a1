import type { ReactNode } from 'react';

import { formatDurationSec } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import type { Lesson } from '@/lib/learn/lessons';
import { StackHeader } from '@/ui/screen/Header';

export function LessonHeader({ lesson }: { lesson: Lesson }): ReactNode {
  const { kind, durationSec, title } = lesson;
  const overline = joinDetails(
    t(`learn.lesson.kinds.${kind}`),
    durationSec !== undefined && formatDurationSec(durationSec),
  );
  return <StackHeader overline={overline} title={title} />;
}
