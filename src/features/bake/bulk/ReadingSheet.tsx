import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { saveReading } from '@/commands/bulk';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { LoggedStage } from '@/lib/bulk/loggedStage';
import { DOUGH_RISE_PCT_RANGE } from '@/lib/bulk/readings';
import { useSaveAndClose } from '@/state/useSaveAndClose';
import { Button } from '@/ui/Button';
import { FieldRow } from '@/ui/form/FieldRow';
import { FormChipGroup, FormNumberField } from '@/ui/form/FormFields';
import { FormPresetChips } from '@/ui/form/FormPresetChips';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

import { BulkSheetBoundary } from './BulkSheetBoundary';
import { createReadingSchema, createReadingValues, RISE_MODES } from './readingForm';

const RISE_PRESETS_PCT = [10, 20, 30, 40, 50, 75, 100];

function ReadingForm({ bulk }: { bulk: LoggedStage }): ReactNode {
  const formatter = useFormatter();
  const { control, handleSubmit } = useValidatedForm(
    createReadingSchema,
    createReadingValues(formatter, bulk.log),
  );
  const mode = useWatch({ control, name: 'mode' });
  const { saveAndClose } = useSaveAndClose(useFormState({ control }).isDirty);

  return (
    <Sheet
      title={t('bulk.logLabel')}
      footer={
        <Button
          variant="primary"
          label={t('bulk.reading.save')}
          onPress={handleSubmit((reading) => saveAndClose(saveReading, bulk, reading))}
        />
      }
    >
      <FormNumberField
        control={control}
        name="doughTempC"
        quantity="temperature"
        label={t('bulk.reading.doughTemp')}
      />
      <FormChipGroup
        control={control}
        name="mode"
        layout="stretch"
        label={t('bulk.reading.mode')}
        options={RISE_MODES.map((value) => ({ value, label: t(`bulk.reading.modes.${value}`) }))}
      />
      {mode === 'percent' ? (
        <>
          <FormNumberField
            control={control}
            name="risePct"
            quantity="percent"
            label={t('bulk.reading.rise')}
          />
          <FormPresetChips
            control={control}
            name="risePct"
            layout="scroll"
            label={t('bulk.reading.presets')}
            range={DOUGH_RISE_PCT_RANGE}
            presets={RISE_PRESETS_PCT}
          />
        </>
      ) : (
        <>
          <FieldRow>
            <FormNumberField
              control={control}
              name="startHeightMm"
              quantity="millimetres"
              label={t('bulk.reading.startHeight')}
            />
            <FormNumberField
              control={control}
              name="heightMm"
              quantity="millimetres"
              label={t('bulk.reading.height')}
            />
          </FieldRow>
          <Text variant="caption" color="textSecondary">
            {t('bulk.reading.heightHint')}
          </Text>
        </>
      )}
    </Sheet>
  );
}

export function ReadingSheet(): ReactNode {
  return <BulkSheetBoundary>{(bulk) => <ReadingForm bulk={bulk} />}</BulkSheetBoundary>;
}
