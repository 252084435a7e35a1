import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { startQuickTimer } from '@/commands/timers';
import { formatDurationSec } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDuration } from '@/lib/time';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormTextField } from '@/ui/form/FormFields';
import { useDiscardGuard } from '@/ui/form/useDiscardGuard';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { goBack } from '@/ui/screen/goBack';
import { Sheet } from '@/ui/screen/Sheet';

import { DurationFields } from './DurationFields';
import { createTimerFormSchema, createTimerFormValues, type TimerFormOutput } from './timerForm';

const PRESET_DURATIONS_SEC = [5, 10, 15, 20, 30, 45, 60, 120].map((minutes) =>
  joinDuration({ minutes }),
);
const DEFAULT_DURATION_SEC = joinDuration({ minutes: 10 });

export function QuickTimerSheet(): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const { control, handleSubmit, reset } = useValidatedForm(
    createTimerFormSchema,
    createTimerFormValues(DEFAULT_DURATION_SEC),
  );
  const values = useWatch({ control });
  const markSaved = useDiscardGuard(Boolean(values.name));

  async function handleStart({ name, durationSec }: TimerFormOutput): Promise<void> {
    const defaultName = t('timers.quickTimer.defaultName', {
      duration: formatDurationSec(durationSec),
    });
    const { isSuccess } = await runCommand(startQuickTimer, {
      name: name ?? defaultName,
      durationSec,
    });
    if (!isSuccess) return;
    markSaved();
    goBack();
  }

  return (
    <Sheet
      title={t('timers.quickTimer.title')}
      footer={
        <Button
          variant="primary"
          size="largeButton"
          icon="play"
          label={t('timers.quickTimer.start')}
          onPress={handleSubmit(handleStart)}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('timers.quickTimer.label')}
        placeholder={t('timers.quickTimer.placeholder')}
      />
      <DurationFields control={control} />
      <ChipGroup
        label={t('timers.quickTimer.presets')}
        options={PRESET_DURATIONS_SEC.map((value) => ({ value, label: formatDurationSec(value) }))}
        value={createTimerFormSchema(formatter).safeParse(values).data?.durationSec}
        onChange={(durationSec) => reset(createTimerFormValues(durationSec, values.name))}
      />
    </Sheet>
  );
}
