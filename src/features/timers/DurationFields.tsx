import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { t } from '@/i18n/i18n';
import { FieldRow } from '@/ui/form/FieldRow';
import { FormNumberField } from '@/ui/form/FormFields';

import type { TimerFormOutput, TimerFormValues } from './timerForm';

const PARTS = ['hours', 'minutes', 'seconds'] as const;

export function DurationFields({
  control,
}: {
  control: Control<TimerFormValues, unknown, TimerFormOutput>;
}): ReactNode {
  return (
    <FieldRow>
      {PARTS.map((part) => (
        <FormNumberField
          key={part}
          control={control}
          name={part}
          quantity={part}
          label={t(`timers.duration.${part}`)}
        />
      ))}
    </FieldRow>
  );
}
