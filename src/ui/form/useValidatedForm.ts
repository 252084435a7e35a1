import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useRef } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import type { z } from 'zod';

import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';

import { type ToastOptions, useOverlay } from '../overlay/useOverlay';

/**
 * A form whose schema turns typed text into stored values. A field is validated once the baker
 * leaves it. Read live state with `useWatch` and `useFormState`, which work with React Compiler.
 */
export function useValidatedForm<Values extends FieldValues, Output>(
  createSchema: (formatter: Formatter) => z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const formatter = useFormatter();
  const { showToast, hideToast } = useOverlay();
  const errorToast = useRef<ToastOptions>(null);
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
        if (errorToast.current) hideToast(errorToast.current);
        if (type === 'change') void trigger();
      },
    });
  }, [hideToast, isSubmitted, subscribe, trigger]);

  // The invalid field can be scrolled out of view, and a screen reader announces a toast.
  function showFirstError(errors: FieldErrors<Values>): void {
    const [firstError] = Object.values(errors);
    errorToast.current = {
      icon: 'alert-circle',
      message: t('common.invalidForm', { message: firstError?.message ?? '' }),
    };
    showToast(errorToast.current);
  }

  return {
    ...form,
    handleSubmit: (onValid, onInvalid = showFirstError) => form.handleSubmit(onValid, onInvalid),
  };
}
