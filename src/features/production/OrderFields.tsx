import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createNumberSchema } from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { type NumberInput, readNumberInput } from '@/i18n/numberInput';
import { DOUGH_GRAMS_RANGE, PIECE_COUNT_RANGE } from '@/lib/limits';
import type { Pieces } from '@/lib/production/productionSheet';
import { calculateOrderGrams } from '@/lib/scaling';
import { Callout } from '@/ui/Callout';
import { FieldRow } from '@/ui/form/FieldRow';
import { FormNumberField } from '@/ui/form/FormFields';

type OrderValues = Record<keyof Pieces, NumberInput>;

export function createOrderSchema(formatter: Formatter): z.ZodType<Pieces, OrderValues> {
  return z.object({
    pieceCount: createNumberSchema(formatter, PIECE_COUNT_RANGE),
    pieceGrams: createNumberSchema(formatter, DOUGH_GRAMS_RANGE),
  });
}

interface OrderFieldsProps {
  control: Control<OrderValues, unknown, Pieces>;
  hasAutoFocus: boolean;
}

/** The piece count and piece weight, with their live total. */
export function OrderFields({ control, hasAutoFocus }: OrderFieldsProps): ReactNode {
  const formatter = useFormatter();
  const [countInput, weightInput] = useWatch({ control, name: ['pieceCount', 'pieceGrams'] });
  const orderGrams = calculateOrderGrams({
    pieceCount: readNumberInput(formatter, countInput, PIECE_COUNT_RANGE) ?? 0,
    pieceGrams: readNumberInput(formatter, weightInput, DOUGH_GRAMS_RANGE) ?? 0,
  });

  return (
    <>
      <FieldRow>
        <FormNumberField
          control={control}
          name="pieceCount"
          quantity="unitless"
          inputMode="numeric"
          autoFocus={hasAutoFocus}
          label={t('recipes.scale.pieceCount')}
        />
        <FormNumberField
          control={control}
          name="pieceGrams"
          quantity="weight"
          label={t('recipes.scale.pieceWeight')}
        />
      </FieldRow>
      <Callout
        tone="accent"
        icon="scale-outline"
        title={
          orderGrams > 0
            ? t('production.order.total', { weight: formatter.formatWeight(orderGrams) })
            : t('production.order.prompt')
        }
        message={t('production.order.hint')}
      />
    </>
  );
}
