import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { t } from '@/i18n/i18n';
import { AGE_UNITS } from '@/lib/starter/age';
import { FEED_INTERVAL_HR_RANGE } from '@/lib/starter/starter';
import { Card, Divider } from '@/ui/Card';
import { FormChipGroup, FormNumberField, FormSwitchRow, FormTextField } from '@/ui/form/FormFields';
import { FormPresetChips } from '@/ui/form/FormPresetChips';

import type { StarterFormOutput, StarterFormValues } from './starterForm';

const INTERVAL_PRESETS_HR = [8, 12, 24, 48];

const FLOUR_OPTIONS = (['white', 'wholemeal', 'rye', 'spelt'] as const).map((flour) => {
  const label = t(`starter.form.flours.${flour}`);
  return { value: label, label };
});

const AGE_UNIT_OPTIONS = AGE_UNITS.map((value) => ({
  value,
  label: t(`starter.form.ageUnits.${value}`),
}));

interface FieldsProps {
  control: Control<StarterFormValues, unknown, StarterFormOutput>;
}

export function CultureFields({ control }: FieldsProps): ReactNode {
  return (
    <Card>
      <FormTextField control={control} name="flourType" label={t('starter.form.flour')} />
      <FormChipGroup
        control={control}
        name="flourType"
        layout="stretch"
        label={t('starter.form.flourPresets')}
        options={FLOUR_OPTIONS}
      />
      <Divider />
      <FormNumberField
        control={control}
        name="ageCount"
        quantity="unitless"
        label={t('starter.form.age')}
        placeholder={t('starter.form.agePlaceholder')}
      />
      <FormChipGroup
        control={control}
        name="ageUnit"
        layout="stretch"
        label={t('starter.form.ageUnit')}
        options={AGE_UNIT_OPTIONS}
      />
    </Card>
  );
}

export function ScheduleFields({ control }: FieldsProps): ReactNode {
  return (
    <Card>
      <FormNumberField
        control={control}
        name="feedIntervalHr"
        quantity="hours"
        label={t('starter.form.interval')}
      />
      <FormPresetChips
        control={control}
        name="feedIntervalHr"
        layout="stretch"
        label={t('starter.form.intervalPresets')}
        range={FEED_INTERVAL_HR_RANGE}
        presets={INTERVAL_PRESETS_HR}
      />
      <FormSwitchRow
        control={control}
        name="isInFridge"
        title={t('starter.form.fridge')}
        subtitle={t('starter.fridge.weekly')}
      />
    </Card>
  );
}
