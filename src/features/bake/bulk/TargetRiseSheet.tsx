import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import { setTargetRise } from '@/commands/bulk';
import { createNumberSchema } from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { createNumberInput, type NumberInput } from '@/i18n/numberInput';
import type { LoggedStage } from '@/lib/bulk/loggedStage';
import {
  getTargetRisePct,
  suggestTargetRisePct,
  TARGET_RISE_PCT_RANGE,
} from '@/lib/bulk/targetRise';
import { useSaveAndClose } from '@/state/useSaveAndClose';
import { Button } from '@/ui/Button';
import { FormNumberField } from '@/ui/form/FormFields';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

import { BulkSheetBoundary } from './BulkSheetBoundary';

function createTargetSchema(
  formatter: Formatter,
): z.ZodType<{ targetRisePct: number }, { targetRisePct: NumberInput }> {
  return z.object({ targetRisePct: createNumberSchema(formatter, TARGET_RISE_PCT_RANGE) });
}

function TargetRiseForm({ bulk }: { bulk: LoggedStage }): ReactNode {
  const formatter = useFormatter();
  const { control, handleSubmit } = useValidatedForm(createTargetSchema, {
    targetRisePct: createNumberInput(formatter, getTargetRisePct(bulk), 'percent'),
  });
  const { isDirty } = useFormState({ control });
  const { saveAndClose } = useSaveAndClose(isDirty);

  async function saveTarget(targetRisePct: number | undefined): Promise<void> {
    await saveAndClose(setTargetRise, bulk, targetRisePct);
  }

  // Storing an untouched suggestion would stop it from following the dough's temperature.
  const handleSave = handleSubmit(({ targetRisePct }) =>
    saveTarget(isDirty ? targetRisePct : bulk.log.targetRisePct),
  );

  return (
    <Sheet
      title={t('bulk.target.title')}
      footer={<Button variant="primary" label={t('common.save')} onPress={handleSave} />}
    >
      <Text color="textSecondary">{t('bulk.target.hint')}</Text>
      <FormNumberField
        control={control}
        name="targetRisePct"
        quantity="percent"
        label={t('bulk.target.field')}
      />
      {bulk.log.targetRisePct !== undefined && (
        <Button
          label={t('bulk.target.reset', {
            target: formatter.formatPercent(suggestTargetRisePct(bulk)),
          })}
          onPress={() => saveTarget(undefined)}
        />
      )}
    </Sheet>
  );
}

export function TargetRiseSheet(): ReactNode {
  return <BulkSheetBoundary>{(bulk) => <TargetRiseForm bulk={bulk} />}</BulkSheetBoundary>;
}
