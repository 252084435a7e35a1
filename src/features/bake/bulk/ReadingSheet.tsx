import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { type ReadingInput, saveReading } from '@/commands/bulk';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { createNumberInput, readNumberInput } from '@/i18n/numberInput';
import type { LoggedStage } from '@/lib/bulk/loggedStage';
import { DOUGH_RISE_PCT_RANGE } from '@/lib/bulk/readings';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { FieldRow } from '@/ui/form/FieldRow';
import { FormChipGroup, FormNumberField } from '@/ui/form/FormFields';
import { useDiscardGuard } from '@/ui/form/useDiscardGuard';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { goBack } from '@/ui/screen/goBack';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

import { BulkSheetBoundary } from './BulkSheetBoundary';
import { createReadingSchema, createReadingValues, RISE_MODES } from './readingForm';

const RISE_PRESETS_PCT = [10, 20, 30, 40, 50, 75, 100];

function ReadingForm({ bulk }: { bulk: LoggedStage }): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const { control, handleSubmit, setValue, clearErrors } = useValidatedForm(
    createReadingSchema,
    createReadingValues(formatter, bulk.log),
  );
  const [mode, riseInput] = useWatch({ control, name: ['mode', 'risePct'] });
  const markSaved = useDiscardGuard(useFormState({ control }).isDirty);

  function handlePreset(risePct: number): void {
    setValue('risePct', createNumberInput(formatter, risePct, 'percent'), { shouldDirty: true });
    clearErrors();
  }

  async function handleSave(reading: ReadingInput): Promise<void> {
    const { isSuccess } = await runCommand(saveReading, bulk, reading);
    if (!isSuccess) return;
    markSaved();
    goBack();
  }

  return (
    <Sheet
      title={t('bulk.logLabel')}
      footer={
        <Button
          variant="primary"
          label={t('bulk.reading.save')}
          onPress={handleSubmit(handleSave)}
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
          <ChipGroup
            layout="scroll"
            label={t('bulk.reading.presets')}
            options={RISE_PRESETS_PCT.map((value) => ({
              value,
              label: formatter.formatPercent(value),
            }))}
            value={readNumberInput(formatter, riseInput, DOUGH_RISE_PCT_RANGE)}
            onChange={handlePreset}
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
