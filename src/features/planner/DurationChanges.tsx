import type { ReactNode } from 'react';

import { formatDurationMin } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import type { Schedule } from '@/lib/planner/schedule';
import {
  type DurationChange,
  getDurationBounds,
  listDurationChanges,
} from '@/lib/planner/stageDurations';
import type { RecipeContent } from '@/lib/recipe';
import { Callout } from '@/ui/Callout';

function describeChange({ stage, plannedMin }: DurationChange): string {
  const { min, max } = getDurationBounds(stage);
  return t(stage.kind === 'coldProof' ? 'planner.changes.coldProof' : 'planner.changes.stage', {
    stageTitle: stage.title,
    planned: formatDurationMin(plannedMin),
    original: formatDurationMin(stage.durationMin),
    min: formatDurationMin(min),
    max: formatDurationMin(max),
  });
}

interface DurationChangesProps {
  recipe: RecipeContent;
  schedule: Schedule;
}

/** Names each duration that differs from the recipe's, with the bounds of a cold proof. */
export function DurationChanges({ recipe, schedule }: DurationChangesProps): ReactNode {
  const changes = listDurationChanges(recipe.stages, schedule.stages);
  if (changes.length === 0) return null;
  return (
    <Callout
      tone="accent"
      icon="options-outline"
      title={t('planner.changes.title')}
      message={changes.map(describeChange).join('\n')}
    />
  );
}
