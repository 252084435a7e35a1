import { useState } from 'react';

import { isInputBlank } from '@/i18n/numberInput';
import type { NumberRange } from '@/lib/limits';

import { type NumberFieldState, useControlledNumber } from './useControlledNumber';

export interface LiveNumber {
  /** In stored units. Undefined while the field is blank or invalid. */
  value: number | undefined;
  isBlank: boolean;
  setValue: (value: number | undefined) => void;
  fieldProps: NumberFieldState;
}

/** Like `useControlledNumber`, for a field that owns its value. */
export function useLiveNumber(range: NumberRange, initialValue?: number): LiveNumber {
  const [value, setValue] = useState(initialValue);
  const fieldProps = useControlledNumber({ range, value, onChange: setValue });
  return { value, isBlank: isInputBlank(fieldProps.value), setValue, fieldProps };
}
