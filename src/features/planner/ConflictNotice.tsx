import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { describeAction, describePlanTime, formatDayAtTime } from '@/i18n/planText';
import { getOppositeAnchor, type PlanAnchor } from '@/lib/planner/plan';
import { getAnchorTime, type PlanConflict } from '@/lib/planner/planBake';
import type { Schedule } from '@/lib/planner/schedule';
import { useCurrentMinute } from '@/state/clock';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { Card, ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

interface ConflictNoticeProps {
  conflict: PlanConflict;
  /** The start that the requested time would need. */
  startAt: number;
  anchor: PlanAnchor;
  onSelectTime: (anchorAt: number) => void;
}

/** Says why the requested time does not work, and offers the nearest times that do. */
export function ConflictNotice({
  conflict: { action, alternatives },
  startAt,
  anchor,
  onSelectTime,
}: ConflictNoticeProps): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const message = action
    ? describeAction(formatter, action, now)
    : t('planner.conflict.startPassedMessage', { time: formatDayAtTime(formatter, startAt, now) });

  function describeTime(schedule: Schedule, timeAnchor: PlanAnchor): string {
    return describePlanTime(formatter, timeAnchor, getAnchorTime(schedule, timeAnchor), now);
  }

  return (
    <>
      <Callout
        tone="danger"
        icon={action ? 'moon' : 'time-outline'}
        title={t(action ? 'planner.conflict.quietHours' : 'planner.conflict.startPassed')}
        message={message}
      />
      {alternatives.length > 0 ? (
        <Section title={t('planner.conflict.alternatives')}>
          <ListCard>
            {alternatives.map((schedule) => (
              <ListRow
                key={getAnchorTime(schedule, anchor)}
                icon="calendar-outline"
                color="timerStrong"
                title={describeTime(schedule, anchor)}
                subtitle={describeTime(schedule, getOppositeAnchor(anchor))}
                onPress={() => onSelectTime(getAnchorTime(schedule, anchor))}
              />
            ))}
          </ListCard>
        </Section>
      ) : (
        <Card>
          <Text>{t('planner.conflict.noAlternative')}</Text>
          <Button
            label={t('planner.quietHours.change')}
            onPress={() => router.push('/quiet-hours')}
          />
        </Card>
      )}
    </>
  );
}
