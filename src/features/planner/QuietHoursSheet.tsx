import { type ReactNode, useState } from 'react';

import { updateQuietHours } from '@/commands/plans';
import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from '@/i18n/i18n';
import { getMinuteOfDay } from '@/lib/clockTime';
import type { QuietHours } from '@/lib/planner/quietHours';
import { useQuietHours } from '@/state/plans';
import { useSaveAndClose } from '@/state/useSaveAndClose';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { DayTimeField } from '@/ui/form/DayTimeField';
import { Sheet } from '@/ui/screen/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';

import { convertToTimestamp } from './quietHoursText';

/** Returns undefined when a time is unreadable or the period is empty. */
function readPeriod(startAt?: number, endAt?: number): Partial<QuietHours> | undefined {
  if (startAt === undefined || endAt === undefined) return undefined;
  const startMinuteOfDay = getMinuteOfDay(startAt);
  const endMinuteOfDay = getMinuteOfDay(endAt);
  return startMinuteOfDay === endMinuteOfDay ? undefined : { startMinuteOfDay, endMinuteOfDay };
}

function QuietHoursForm({ quietHours }: { quietHours: QuietHours }): ReactNode {
  const savedStartAt = convertToTimestamp(quietHours.startMinuteOfDay);
  const savedEndAt = convertToTimestamp(quietHours.endMinuteOfDay);
  const [isEnabled, setIsEnabled] = useState(quietHours.isEnabled);
  const [startAt, setStartAt] = useState<number | undefined>(savedStartAt);
  const [endAt, setEndAt] = useState<number | undefined>(savedEndAt);
  const { saveAndClose } = useSaveAndClose(
    isEnabled !== quietHours.isEnabled || startAt !== savedStartAt || endAt !== savedEndAt,
  );
  const period = readPeriod(startAt, endAt);

  return (
    <Sheet
      title={t('planner.quietHours.title')}
      footer={
        <Button
          variant="primary"
          label={t('common.save')}
          isDisabled={isEnabled && !period}
          onPress={() => saveAndClose(updateQuietHours, { isEnabled, ...period })}
        />
      }
    >
      <ListCard>
        <SwitchRow
          title={t('planner.quietHours.enable')}
          subtitle={t('planner.quietHours.hint')}
          value={isEnabled}
          onChange={setIsEnabled}
        />
      </ListCard>
      {isEnabled && (
        <>
          <DayTimeField
            label={t('planner.quietHours.start')}
            value={startAt}
            onChange={setStartAt}
          />
          <DayTimeField
            label={t('planner.quietHours.end')}
            value={endAt}
            onChange={setEndAt}
            error={
              startAt !== undefined && !period ? t('planner.quietHours.sameTimeError') : undefined
            }
          />
        </>
      )}
    </Sheet>
  );
}

export function QuietHoursSheet(): ReactNode {
  const query = useQuietHours();
  return (
    <QueryBoundary query={query} isSheet>
      {(quietHours) => <QuietHoursForm quietHours={quietHours} />}
    </QueryBoundary>
  );
}
