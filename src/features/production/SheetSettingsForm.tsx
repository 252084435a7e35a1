import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import { createProductionSheet, updateSheetSettings } from '@/commands/productionSheets';
import { QueryBoundary } from '@/components/QueryBoundary';
import { createNameSchema, createOptionalNumberSchema } from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { createNumberInput, type NumberInput } from '@/i18n/numberInput';
import { LOSS_PCT_RANGE } from '@/lib/limits';
import { MIXER_CAPACITY_GRAMS_RANGE, type SheetSettings } from '@/lib/production/productionSheet';
import { useProductionDetail, useProductionSheets } from '@/state/productionSheets';
import { useRunCommand } from '@/state/useRunCommand';
import { useSaveAndClose } from '@/state/useSaveAndClose';
import { Button } from '@/ui/Button';
import { FieldRow } from '@/ui/form/FieldRow';
import { FormNumberField, FormTextField } from '@/ui/form/FormFields';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

interface SettingsValues {
  name: string;
  lossPct: NumberInput;
  mixerCapacityGrams: NumberInput;
}

function createSettingsSchema(formatter: Formatter): z.ZodType<SheetSettings, SettingsValues> {
  return z.object({
    name: createNameSchema(t('production.settings.nameRequired')),
    lossPct: createOptionalNumberSchema(formatter, LOSS_PCT_RANGE).transform((pct) => pct ?? 0),
    mixerCapacityGrams: createOptionalNumberSchema(formatter, MIXER_CAPACITY_GRAMS_RANGE),
  });
}

interface SheetSettingsFormProps {
  /** Without an id, saving creates a sheet. */
  sheetId?: string;
  initialSettings: Partial<SheetSettings>;
}

function SheetSettingsForm({ sheetId, initialSettings }: SheetSettingsFormProps): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const { control, handleSubmit } = useValidatedForm(createSettingsSchema, {
    name: initialSettings.name ?? '',
    lossPct: createNumberInput(formatter, initialSettings.lossPct, 'percent'),
    mixerCapacityGrams: createNumberInput(formatter, initialSettings.mixerCapacityGrams, 'weight'),
  });
  const { saveAndClose, markSaved } = useSaveAndClose(useFormState({ control }).isDirty);
  const isNew = sheetId === undefined;

  async function handleCreate(settings: SheetSettings): Promise<void> {
    const { value: newSheetId } = await runCommand(createProductionSheet, settings);
    if (newSheetId === undefined) return;
    markSaved();
    router.replace(`/production/${newSheetId}`);
  }

  return (
    <Sheet
      title={t(isNew ? 'production.new' : 'production.settings.edit')}
      footer={
        <Button
          variant="primary"
          label={t(isNew ? 'production.settings.create' : 'common.save')}
          onPress={handleSubmit((settings) =>
            isNew ? handleCreate(settings) : saveAndClose(updateSheetSettings, sheetId, settings),
          )}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        autoFocus={isNew}
        label={t('production.settings.name')}
        placeholder={t('production.settings.namePlaceholder')}
      />
      <FieldRow>
        <FormNumberField
          control={control}
          name="lossPct"
          quantity="percent"
          label={t('recipes.scale.loss')}
        />
        <FormNumberField
          control={control}
          name="mixerCapacityGrams"
          quantity="weight"
          label={t('production.settings.mixer')}
        />
      </FieldRow>
      <Text variant="caption" color="textSecondary">
        {t('production.settings.hint')}
      </Text>
    </Sheet>
  );
}

/** Starts from the loss and mixer of the most recently changed sheet. */
export function NewProductionSheet(): ReactNode {
  const query = useProductionSheets();
  return (
    <QueryBoundary query={query} isSheet>
      {([latestSheet]) => (
        <SheetSettingsForm initialSettings={{ ...latestSheet, name: undefined }} />
      )}
    </QueryBoundary>
  );
}

export function EditProductionSheet(): ReactNode {
  const { sheetId } = useLocalSearchParams<{ sheetId: string }>();
  const query = useProductionDetail(sheetId);
  return (
    <QueryBoundary query={query} isSheet>
      {({ sheet }) => <SheetSettingsForm sheetId={sheetId} initialSettings={sheet} />}
    </QueryBoundary>
  );
}
