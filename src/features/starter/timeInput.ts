// The state of a "when" field, and its conversion to a timestamp.
import { z } from 'zod';

import { t } from '@/i18n/i18n';

export interface TimeInput {
  mode: 'now' | 'earlier' | 'never';
  /** Applies in mode `earlier`. Undefined while the typed time is unreadable. */
  time: number | undefined;
}

function readTimeInput({ mode, time }: TimeInput): number | undefined {
  if (mode === 'never') return undefined;
  return mode === 'now' ? Date.now() : time;
}

/** Outputs undefined for `never`. `now` is the time of saving, however long the form was open. */
export const pastTimeSchema: z.ZodType<number | undefined, TimeInput> = z
  .custom<TimeInput>()
  .refine(
    ({ mode, time }) => mode !== 'earlier' || (time !== undefined && time <= Date.now()),
    t('starter.time.futureError'),
  )
  .transform(readTimeInput);
