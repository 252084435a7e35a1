import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { isProofStage, STAGE_KINDS, type StageKind } from '@/lib/recipe';
import { spacing } from '@/theme/tokens';
import { FieldRow } from '@/ui/form/FieldRow';
import { FormChipGroup, FormNumberField, FormTextField } from '@/ui/form/FormFields';
import { Column } from '@/ui/Layout';

import { useRecipeForm } from '../form/formValues';

const KIND_OPTIONS = STAGE_KINDS.map((value) => ({
  value,
  label: t(`editor.stageKinds.${value}`),
}));

export function StageFields({
  index,
  kind,
  title,
}: {
  index: number;
  kind: StageKind;
  title: string;
}): ReactNode {
  const { control } = useRecipeForm();
  const path = `stages.${index}` as const;

  return (
    <Column gap="md" style={{ paddingBottom: spacing.insideCard }}>
      <FormTextField
        control={control}
        name={`${path}.title`}
        label={t('editor.stage.title')}
        placeholder={t('editor.stage.titlePlaceholder')}
      />
      <FormChipGroup
        control={control}
        name={`${path}.kind`}
        label={t('editor.stage.kind')}
        isLabelVisible
        options={KIND_OPTIONS}
      />
      <FieldRow>
        <FormNumberField
          control={control}
          name={`${path}.hours`}
          quantity="hours"
          label={t('timers.duration.hours')}
          placeholder="0"
        />
        <FormNumberField
          control={control}
          name={`${path}.minutes`}
          quantity="minutes"
          label={t('timers.duration.minutes')}
          placeholder="0"
        />
      </FieldRow>
      <FormTextField
        control={control}
        name={`${path}.instructions`}
        multiline
        label={t('editor.stage.instructions')}
        placeholder={t('editor.stage.instructionsPlaceholder')}
      />
      <FieldRow>
        <FormNumberField
          control={control}
          name={`${path}.reminderIntervalMin`}
          quantity="minutes"
          label={t('editor.stage.reminderInterval')}
          placeholder={t('editor.stage.never')}
        />
        <FormNumberField
          control={control}
          name={`${path}.reminderCount`}
          quantity="unitless"
          label={t('editor.stage.reminderCount')}
          placeholder={t('editor.stage.untilEnd')}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name={`${path}.reminderLabel`}
        label={t('editor.stage.reminderLabel')}
        placeholder={kind === 'bulk' ? t('timers.fold') : title}
      />
      {isProofStage(kind) && (
        <FormNumberField
          control={control}
          name={`${path}.preheatLeadMin`}
          quantity="minutes"
          label={t('editor.stage.preheatLead')}
          placeholder={t('editor.stage.never')}
        />
      )}
    </Column>
  );
}
