import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { updateTimer } from '@/commands/timers';
import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from '@/i18n/i18n';
import { getRemainingSec, type Timer } from '@/lib/timer';
import { useTimer } from '@/state/timers';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { goBack } from '@/ui/screen/goBack';
import { Sheet } from '@/ui/screen/Sheet';

import { DurationFields } from './DurationFields';
import { createTimerFormSchema, createTimerFormValues, type TimerFormOutput } from './timerForm';

function RemainingTimeForm({ timer }: { timer: Timer }): ReactNode {
  const runCommand = useRunCommand();
  const [initialValues] = useState(() =>
    createTimerFormValues(Math.max(0, getRemainingSec(timer, Date.now()))),
  );
  const { control, handleSubmit } = useValidatedForm(createTimerFormSchema, initialValues);
  const { isDirty } = useFormState({ control });

  async function handleSave({ durationSec }: TimerFormOutput): Promise<void> {
    const { isSuccess } = await runCommand(updateTimer, timer.id, {
      type: 'setRemaining',
      remainingSec: durationSec,
    });
    if (isSuccess) goBack();
  }

  return (
    <Sheet
      title={t('timers.remaining.title')}
      // Saving untouched fields would add the time for which the sheet was open.
      footer={
        <Button
          variant="primary"
          label={t('timers.remaining.save')}
          onPress={isDirty ? handleSubmit(handleSave) : goBack}
        />
      }
    >
      <DurationFields control={control} />
    </Sheet>
  );
}

export function RemainingTimeSheet(): ReactNode {
  const { timerId } = useLocalSearchParams<{ timerId: string }>();
  const query = useTimer(timerId);
  return (
    <QueryBoundary query={query} isSheet>
      {(timer) => <RemainingTimeForm timer={timer} />}
    </QueryBoundary>
  );
}
