import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { t } from '@/i18n/i18n';
import { ChipGroup } from '@/ui/ChipGroup';
import { DayTimeField } from '@/ui/form/DayTimeField';

import type { TimeInput } from './timeInput';

interface PastTimeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, TimeInput>;
  /** With an empty list, the field shows only the day and time. */
  modes: readonly TimeInput['mode'][];
  modeLabel: string;
  timeLabel: string;
  days: readonly number[];
}

export function PastTimeField<Values extends FieldValues, Output>({
  control,
  name,
  modes,
  modeLabel,
  timeLabel,
  days,
}: PastTimeFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const input: TimeInput = field.value;

  function handleChange(changes: Partial<TimeInput>): void {
    field.onChange({ ...input, ...changes });
    // Chips and steppers never blur, and the form validates a field only once it has.
    field.onBlur();
  }

  return (
    <>
      {modes.length > 0 && (
        <ChipGroup
          label={modeLabel}
          isLabelVisible
          layout="stretch"
          options={modes.map((value) => ({ value, label: t(`starter.time.modes.${value}`) }))}
          value={input.mode}
          onChange={(mode) => handleChange({ mode })}
        />
      )}
      {input.mode === 'earlier' && (
        <DayTimeField
          label={timeLabel}
          days={days}
          value={input.time}
          onChange={(time) => handleChange({ time })}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}
