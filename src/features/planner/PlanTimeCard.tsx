import type { ReactNode } from 'react';

import { formatRelativeDay } from '@/i18n/dayLabel';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { PlanAnchor } from '@/lib/planner/plan';
import { getAnchorTime } from '@/lib/planner/planBake';
import type { QuietHours } from '@/lib/planner/quietHours';
import { findQuietHoursAction, listActions, type Schedule } from '@/lib/planner/schedule';
import { useCurrentMinute } from '@/state/clock';
import { HighlightCard } from '@/ui/Card';
import { FittedNumber } from '@/ui/FittedNumber';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import { formatQuietPeriod } from './quietHoursText';

interface PlanTimeCardProps {
  schedule: Schedule;
  quietHours: QuietHours;
  shownTime: PlanAnchor;
}

/** The start or the end of a schedule, as the screen's highlighted card. */
export function PlanTimeCard({ schedule, quietHours, shownTime }: PlanTimeCardProps): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const time = getAnchorTime(schedule, shownTime);

  return (
    <HighlightCard tone="timer">
      <Column aria-live="polite">
        <Text variant="label">
          {t(`planner.headings.${shownTime}`, { day: formatRelativeDay(formatter, time, now) })}
        </Text>
        <FittedNumber variant="numberLarge">{formatter.formatTime(time)}</FittedNumber>
        {!findQuietHoursAction(listActions(schedule), quietHours) && (
          <Row>
            <Icon name={quietHours.isEnabled ? 'moon' : 'sunny'} size={16} />
            <Text variant="captionBold" flex={1}>
              {quietHours.isEnabled
                ? t('planner.quietHours.free', { period: formatQuietPeriod(formatter, quietHours) })
                : t('planner.quietHours.disabled')}
            </Text>
          </Row>
        )}
      </Column>
    </HighlightCard>
  );
}
