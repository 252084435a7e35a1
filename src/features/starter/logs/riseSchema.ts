import { z } from 'zod';

import { createNumberSchema, createOptionalNumberSchema } from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { createNumberInput, type NumberInput } from '@/i18n/numberInput';
import { calculateRisePct } from '@/lib/rise';
import { findFeedingAt } from '@/lib/starter/cycles';
import { HEIGHT_MM_RANGE, RISE_PCT_RANGE, type StarterLog } from '@/lib/starter/starter';

import { pastTimeSchema, type TimeInput } from '../timeInput';
import type { LogFormProps } from './logFormProps';
import type { LogFormOutput } from './LogFormSheet';

export const RISE_UNITS = ['millimetres', 'percent'] as const;

export interface RiseValues {
  unit: (typeof RISE_UNITS)[number];
  heightMm: NumberInput;
  baselineMm: NumberInput;
  risePct: NumberInput;
  loggedAt: TimeInput;
}

/** A new entry starts in the unit of the previous one. */
export function createRiseValues(
  formatter: Formatter,
  { editedLog, otherLogs, initialTime }: LogFormProps,
): RiseValues {
  const referenceLog = editedLog ?? otherLogs.findLast((log) => log.type === 'rise');
  return {
    unit: referenceLog && referenceLog.heightMm === undefined ? 'percent' : 'millimetres',
    heightMm: createNumberInput(formatter, editedLog?.heightMm, 'millimetres'),
    baselineMm: { text: '' },
    risePct: createNumberInput(formatter, editedLog?.risePct, 'percent'),
    loggedAt: initialTime,
  };
}

export function createRiseSchema(
  formatter: Formatter,
  otherLogs: readonly StarterLog[],
): z.ZodType<LogFormOutput, RiseValues> {
  const timeSchema = pastTimeSchema
    .pipe(z.number())
    .refine((time) => findFeedingAt(otherLogs, time), t('starter.time.beforeFeedingError'));
  const hiddenFieldSchema = z.custom<NumberInput>();
  const measurementSchema = z.discriminatedUnion('unit', [
    z.object({
      unit: z.literal('percent'),
      loggedAt: timeSchema,
      heightMm: hiddenFieldSchema,
      baselineMm: hiddenFieldSchema,
      risePct: createNumberSchema(formatter, RISE_PCT_RANGE),
    }),
    z.object({
      unit: z.literal('millimetres'),
      loggedAt: timeSchema,
      heightMm: createNumberSchema(formatter, HEIGHT_MM_RANGE),
      baselineMm: createOptionalNumberSchema(formatter, HEIGHT_MM_RANGE),
      risePct: hiddenFieldSchema,
    }),
  ]);

  return measurementSchema.transform((fields, context): LogFormOutput => {
    function rejectField(name: keyof RiseValues, message: string): never {
      context.addIssue({ code: 'custom', path: [name], message });
      return z.NEVER;
    }

    const { loggedAt } = fields;
    if (fields.unit === 'percent') return { type: 'rise', loggedAt, risePct: fields.risePct };

    const baselineMm = findFeedingAt(otherLogs, loggedAt)?.heightMm ?? fields.baselineMm;
    if (baselineMm === undefined) {
      return rejectField('baselineMm', t('starter.rise.baselineRequired'));
    }
    const risePct = calculateRisePct(fields.heightMm, baselineMm);
    if (risePct > RISE_PCT_RANGE.max) {
      const max = formatter.formatPercent(RISE_PCT_RANGE.max);
      return rejectField('heightMm', t('starter.rise.tooHigh', { max }));
    }
    return { type: 'rise', loggedAt, heightMm: fields.heightMm, risePct, baselineMm };
  });
}
