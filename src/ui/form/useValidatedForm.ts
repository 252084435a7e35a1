import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import {
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  get,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';

import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';

import { useScopedToast } from '../overlay/useScopedToast';

/**
 * A form whose schema turns typed text into stored values. A field is validated once the baker
 * leaves it. Read live state with `useWatch` and `useFormState`, which work with React Compiler.
 */
export function useValidatedForm<Values extends FieldValues, Output>(
  createSchema: (formatter: Formatter) => z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const formatter = useFormatter();
  const { showToast, hideToast } = useScopedToast();
  const resolver = useMemo(() => zodResolver(createSchema(formatter)), [createSchema, formatter]);
  const form = useForm<Values, unknown, Output>({ resolver, defaultValues, mode: 'onTouched' });
  const { subscribe, trigger } = form;
  const { isSubmitted } = useFormState({ control: form.control });

  // One field can resolve the error of another, so after a submit each change validates them all.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => {
        hideToast();
        if (type === 'change') void trigger();
      },
    });
  }, [hideToast, isSubmitted, subscribe, trigger]);

  // react-hook-form focuses an invalid input, which scrolls its error into view. A toast would cover it.
  function showFirstError(errors: FieldErrors<Values>): void {
    const firstError: FieldError | undefined = get(errors, Object.keys(errors)[0]);
    const message = t('common.invalidForm', { message: firstError?.message ?? '' });
    if (firstError?.ref && 'focus' in firstError.ref) {
      AccessibilityInfo.announceForAccessibility(message);
    } else showToast({ icon: 'alert-circle', message });
  }

  return {
    ...form,
    handleSubmit: (onValid, onInvalid = showFirstError) => form.handleSubmit(onValid, onInvalid),
  };
}
