import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { readNumberInput } from '@/i18n/numberInput';
import { calculateRisePct } from '@/lib/rise';
import { findFeedingAt } from '@/lib/starter/cycles';
import { HEIGHT_MM_RANGE, RISE_PCT_RANGE } from '@/lib/starter/starter';
import { HighlightCard } from '@/ui/Card';
import { FieldRow } from '@/ui/form/FieldRow';
import { FormChipGroup, FormNumberField } from '@/ui/form/FormFields';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import { PastTimeField } from '../PastTimeField';
import { StarterJar } from '../StarterJar';
import { formatRise } from '../starterText';
import type { LogFormProps } from './logFormProps';
import { type LogFormOutput, LogFormSheet } from './LogFormSheet';
import { createRiseSchema, createRiseValues, RISE_UNITS, type RiseValues } from './riseSchema';

const UNIT_OPTIONS = RISE_UNITS.map((value) => ({
  value,
  label: t(`starter.rise.units.${value}`),
}));

interface FieldsProps {
  control: Control<RiseValues, unknown, LogFormOutput>;
}

function RisePreview({ risePct, hint }: { risePct: number | undefined; hint: string }): ReactNode {
  const formatter = useFormatter();
  return (
    <HighlightCard tone="timer">
      <Row>
        <Column flex={1} gap="xs">
          <Text variant="title">
            {risePct === undefined
              ? t('starter.rise.prompt')
              : t('starter.history.risen', { percent: formatRise(formatter, risePct) })}
          </Text>
          <Text variant="caption">{hint}</Text>
        </Column>
        <StarterJar risePct={risePct ?? 0} height={76} />
      </Row>
    </HighlightCard>
  );
}

function PercentFields({ control }: FieldsProps): ReactNode {
  const formatter = useFormatter();
  const input = useWatch({ control, name: 'risePct' });
  return (
    <>
      <FormNumberField
        control={control}
        name="risePct"
        quantity="percent"
        label={t('starter.rise.percent')}
      />
      <RisePreview
        risePct={readNumberInput(formatter, input, RISE_PCT_RANGE)}
        hint={t('starter.rise.doubledHint')}
      />
    </>
  );
}

function HeightFields({
  control,
  storedBaselineMm,
}: FieldsProps & { storedBaselineMm: number | undefined }): ReactNode {
  const formatter = useFormatter();
  const inputs = useWatch({ control, name: ['heightMm', 'baselineMm'] });
  const [heightMm, typedBaselineMm] = inputs.map((input) =>
    readNumberInput(formatter, input, HEIGHT_MM_RANGE),
  );
  const baselineMm = storedBaselineMm ?? typedBaselineMm;
  const hint =
    baselineMm === undefined
      ? t('starter.rise.baselineHint')
      : t('starter.rise.fromBaseline', {
          height: formatter.formatQuantity(baselineMm, 'millimetres'),
        });

  return (
    <>
      <FieldRow>
        {storedBaselineMm === undefined && (
          <FormNumberField
            control={control}
            name="baselineMm"
            quantity="millimetres"
            label={t('starter.rise.baseline')}
          />
        )}
        <FormNumberField
          control={control}
          name="heightMm"
          quantity="millimetres"
          label={t('starter.rise.height')}
        />
      </FieldRow>
      <RisePreview
        risePct={heightMm && baselineMm && calculateRisePct(heightMm, baselineMm)}
        hint={hint}
      />
    </>
  );
}

export function RiseForm(props: LogFormProps): ReactNode {
  const { starterId, editedLog, otherLogs, days } = props;
  const formatter = useFormatter();
  const form = useValidatedForm(
    () => createRiseSchema(formatter, otherLogs),
    createRiseValues(formatter, props),
  );
  const { control } = form;
  const [unit, { mode, time = Infinity }] = useWatch({ control, name: ['unit', 'loggedAt'] });
  const feeding = findFeedingAt(otherLogs, mode === 'earlier' ? time : Infinity);

  return (
    <LogFormSheet kind="rise" form={form} starterId={starterId} editedLog={editedLog}>
      <PastTimeField
        control={control}
        name="loggedAt"
        modes={editedLog ? [] : ['now', 'earlier']}
        modeLabel={t('starter.time.when')}
        timeLabel={t('starter.rise.time')}
        days={days}
      />
      <FormChipGroup
        control={control}
        name="unit"
        layout="stretch"
        isLabelVisible
        label={t('starter.rise.unit')}
        options={UNIT_OPTIONS}
      />
      {unit === 'percent' ? (
        <PercentFields control={control} />
      ) : (
        <HeightFields control={control} storedBaselineMm={feeding?.heightMm} />
      )}
    </LogFormSheet>
  );
}
