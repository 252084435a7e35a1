import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { findFeedingAt } from '@/lib/starter/cycles';
import {
  applyRatio,
  DEFAULT_RATIO,
  DEFAULT_RETAINED_GRAMS,
  getFeedingWeights,
} from '@/lib/starter/feeding';
import { FieldRow } from '@/ui/form/FieldRow';
import { FormNumberField } from '@/ui/form/FormFields';
import { useValidatedForm } from '@/ui/form/useValidatedForm';

import { PastTimeField } from '../PastTimeField';
import { createFeedingSchema, createFeedingValues } from './feedingSchema';
import { FeedingWeightFields } from './FeedingWeightFields';
import type { LogFormProps } from './logFormProps';
import { LogFormSheet } from './LogFormSheet';

const DEFAULT_WEIGHTS = applyRatio(DEFAULT_RETAINED_GRAMS, DEFAULT_RATIO);

export function FeedingForm({
  starterId,
  editedLog,
  otherLogs,
  days,
  initialTime,
}: LogFormProps): ReactNode {
  const formatter = useFormatter();
  const previousFeeding = findFeedingAt(otherLogs, editedLog?.loggedAt ?? Infinity);
  const initialFeeding = editedLog ?? { ...DEFAULT_WEIGHTS, ...previousFeeding };
  const form = useValidatedForm(
    createFeedingSchema,
    createFeedingValues(formatter, initialFeeding, initialTime),
  );

  // A height copied from the previous feeding does not hold for a different amount.
  function handleRatioChange(): void {
    const isHeightCopied = !editedLog && form.getValues('heightMm').exactValue !== undefined;
    if (isHeightCopied) form.setValue('heightMm', { text: '' });
  }

  return (
    <LogFormSheet kind="feeding" form={form} starterId={starterId} editedLog={editedLog}>
      <PastTimeField
        control={form.control}
        name="loggedAt"
        modes={editedLog ? [] : ['now', 'earlier']}
        modeLabel={t('starter.time.when')}
        timeLabel={t('starter.feeding.time')}
        days={days}
      />
      <FeedingWeightFields
        form={form}
        previousWeights={getFeedingWeights(previousFeeding)}
        onRatioChange={handleRatioChange}
      />
      <FieldRow>
        <FormNumberField
          control={form.control}
          name="tempC"
          quantity="temperature"
          label={t('starter.feeding.temperature')}
          placeholder={t('starter.feeding.optional')}
        />
        <FormNumberField
          control={form.control}
          name="heightMm"
          quantity="millimetres"
          label={t('starter.feeding.baseline')}
          placeholder={t('starter.feeding.optional')}
        />
      </FieldRow>
    </LogFormSheet>
  );
}
