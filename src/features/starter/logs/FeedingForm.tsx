import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { findFeedingAt } from '@/lib/starter/cycles';
import {
  applyRatio,
  DEFAULT_RATIO,
  DEFAULT_RETAINED_GRAMS,
  getFeedingWeights,
  WEIGHT_NAMES,
} from '@/lib/starter/feeding';
import { FieldRow } from '@/ui/form/FieldRow';
import { FormNumberField } from '@/ui/form/FormFields';
import { useValidatedForm } from '@/ui/form/useValidatedForm';

import { PastTimeField } from '../PastTimeField';
import { createFeedingSchema, createFeedingValues } from './feedingSchema';
import { FeedingWeightFields } from './FeedingWeightFields';
import type { LogFormProps } from './logFormProps';
import { LogFormSheet } from './LogFormSheet';

export function FeedingForm({
  starterId,
  editedLog,
  otherLogs,
  days,
  initialTime,
}: LogFormProps): ReactNode {
  const formatter = useFormatter();
  const previousFeeding = findFeedingAt(otherLogs, editedLog?.loggedAt ?? Infinity);
  const defaultWeights = applyRatio(DEFAULT_RETAINED_GRAMS, DEFAULT_RATIO, formatter.units);
  const initialFeeding = editedLog ?? { ...defaultWeights, ...previousFeeding };
  const initialValues = createFeedingValues(formatter, initialFeeding, initialTime);
  const form = useValidatedForm(createFeedingSchema, initialValues);
  const { control, setValue } = form;

  // A height copied from the previous feeding does not hold for a different amount.
  const isHeightStale = useWatch({
    control,
    compute: (values) =>
      !editedLog &&
      values.heightMm.exactValue !== undefined &&
      WEIGHT_NAMES.some((name) => values[name].text !== initialValues[name].text),
  });
  useEffect(() => {
    if (isHeightStale) setValue('heightMm', { text: '' });
  }, [isHeightStale, setValue]);

  return (
    <LogFormSheet kind="feeding" form={form} starterId={starterId} editedLog={editedLog}>
      <PastTimeField
        control={control}
        name="loggedAt"
        modes={editedLog ? [] : ['now', 'earlier']}
        modeLabel={t('starter.time.when')}
        timeLabel={t('starter.feeding.time')}
        days={days}
      />
      <FeedingWeightFields form={form} previousWeights={getFeedingWeights(previousFeeding)} />
      <FieldRow>
        <FormNumberField
          control={control}
          name="tempC"
          quantity="temperature"
          label={t('starter.feeding.temperature')}
          placeholder={t('starter.feeding.optional')}
        />
        <FormNumberField
          control={control}
          name="heightMm"
          quantity="millimetres"
          label={t('starter.feeding.baseline')}
          placeholder={t('starter.feeding.optional')}
        />
      </FieldRow>
    </LogFormSheet>
  );
}
