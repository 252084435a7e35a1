import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { STAGE_ICONS } from '@/components/recipeAppearance';
import { formatRelativeDay } from '@/i18n/dayLabel';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { describeStageReminders, formatStageDuration } from '@/i18n/recipeText';
import { isInQuietHours, type QuietHours } from '@/lib/planner/quietHours';
import { getReadyAt, listActions, type Schedule } from '@/lib/planner/schedule';
import { useCurrentMinute } from '@/state/clock';
import { useTheme } from '@/theme/ThemeProvider';
import { Badge } from '@/ui/Badge';
import { ListCard } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

/** Fits "12:45 PM" at the default text size. */
const TIME_COLUMN_WIDTH = 74;

interface Step {
  time: number;
  icon: IconName;
  title: string;
  durationText?: string;
  remindersText?: string;
  hasConflict: boolean;
}

/** One step for each stage, each preheat and the end. A stage's step also covers its reminders. */
function listSteps(schedule: Schedule, quietHours: QuietHours): Step[] {
  const actions = listActions(schedule);
  const conflicts = actions.filter(({ time }) => isInQuietHours(time, quietHours));
  const steps = actions.flatMap((action): Step[] => {
    const { kind, time, stage } = action;
    const hasConflict = conflicts.includes(action);
    if (kind === 'preheat') {
      return [{ time, icon: 'thermometer-outline', title: t('planner.preheat'), hasConflict }];
    }
    if (kind !== 'start') return [];
    const hasReminderConflict = conflicts.some(
      (conflict) => conflict.kind === 'reminder' && conflict.stage === stage,
    );
    return [
      {
        time,
        icon: STAGE_ICONS[stage.kind],
        title: stage.title,
        durationText: formatStageDuration(stage),
        remindersText: describeStageReminders(stage),
        hasConflict: hasConflict || hasReminderConflict,
      },
    ];
  });
  const readyStep: Step = {
    time: getReadyAt(schedule),
    icon: 'checkmark-circle',
    title: t('planner.ready'),
    hasConflict: conflicts.some(({ kind }) => kind === 'end'),
  };
  return [...steps, readyStep];
}

function StepRow({ step }: { step: Step }): ReactNode {
  const { formatTime } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { sizeScale } = useTheme();
  const isCompact = useIsCompactLayout();
  const details = joinDetails(isCompact && step.durationText, step.remindersText);

  return (
    <Row accessible align="flex-start" style={styles.row}>
      <Text variant="bodyBold" style={{ minWidth: TIME_COLUMN_WIDTH * fontScale * sizeScale }}>
        {formatTime(step.time)}
      </Text>
      {!isCompact && <Icon name={step.icon} size={20} color="timerStrong" />}
      <Column flex={1}>
        <Row>
          <Text variant="bodyBold" flex={1}>
            {step.title}
          </Text>
          {!isCompact && (
            <Text variant="caption" color="textSecondary">
              {step.durationText}
            </Text>
          )}
        </Row>
        {details !== '' && (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        )}
        {step.hasConflict && (
          <Badge tone="danger" icon="moon" label={t('planner.quietHours.inside')} />
        )}
      </Column>
    </Row>
  );
}

interface ScheduleListProps {
  schedule: Schedule;
  quietHours: QuietHours;
}

/** Each stage at its clock time, with a heading wherever the day changes. */
export function ScheduleList({ schedule, quietHours }: ScheduleListProps): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const steps = listSteps(schedule, quietHours);

  return (
    <ListCard>
      {steps.flatMap((step, index) => [
        !isSameDay(step.time, steps[index - 1]?.time ?? now) && (
          <Text key={`day-${index}`} variant="label" color="textSecondary" style={styles.row}>
            {formatRelativeDay(formatter, step.time, now)}
          </Text>
        ),
        <StepRow key={index} step={step} />,
      ])}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
