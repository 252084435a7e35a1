import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { describeAction, describePlanTime } from '@/i18n/planText';
import { projectBake } from '@/lib/planner/projection';
import { findQuietHoursAction } from '@/lib/planner/schedule';
import { useCurrentMinute } from '@/state/clock';
import { useQuietHours } from '@/state/plans';
import type { ActiveBake } from '@/state/timers';
import { Callout } from '@/ui/Callout';
import { ListRow } from '@/ui/ListRow';

export function ProjectedFinishRow({ bake, timer }: ActiveBake): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  return (
    <ListRow
      icon="flag-outline"
      title={describePlanTime(formatter, 'ready', projectBake(bake, timer, now).readyAt, now)}
      subtitle={t('bake.projection.hint')}
    />
  );
}

/** Names the first remaining step that falls inside the quiet hours, if there is one. */
export function QuietHoursWarning({ bake, timer }: ActiveBake): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const quietHours = useQuietHours().data;
  const action =
    quietHours && findQuietHoursAction(projectBake(bake, timer, now).laterActions, quietHours);
  if (!action) return null;

  return (
    <Callout
      tone="accent"
      icon="moon"
      title={t('bake.projection.quietHours')}
      message={t('bake.projection.quietHoursMessage', {
        step: describeAction(formatter, action, now),
      })}
      action={{ label: t('planner.quietHours.change'), onPress: () => router.push('/quiet-hours') }}
    />
  );
}
