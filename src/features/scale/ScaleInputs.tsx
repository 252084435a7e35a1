import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { formatScaleFactor } from '@/i18n/recipeText';
import type { Ingredient } from '@/lib/recipe';
import { sumIngredientsByName } from '@/lib/scaling';
import { ChipGroup } from '@/ui/ChipGroup';
import { FieldRow } from '@/ui/form/FieldRow';
import { NumberField } from '@/ui/form/NumberField';

import type { ScaleFields } from './useScaleFields';

const MULTIPLIER_PRESETS = [0.5, 1.5, 2, 3];

/** The fields of the selected scaling mode. */
export function ScaleInputs({
  fields,
  ingredients,
}: {
  fields: ScaleFields;
  ingredients: Ingredient[];
}): ReactNode {
  const formatter = useFormatter();

  switch (fields.mode) {
    case 'multiplier':
      return (
        <>
          <NumberField label={t('recipes.scale.multiplier')} {...fields.multiplier.fieldProps} />
          <ChipGroup
            label={t('recipes.scale.presets')}
            layout="stretch"
            options={MULTIPLIER_PRESETS.map((value) => ({
              value,
              label: formatScaleFactor(formatter, value),
            }))}
            value={fields.multiplier.value}
            onChange={fields.multiplier.setValue}
          />
        </>
      );
    case 'total':
      return <NumberField label={t('recipes.scale.total')} {...fields.total.fieldProps} />;
    case 'pieces':
      return (
        <FieldRow>
          <NumberField label={t('recipes.scale.pieceCount')} {...fields.pieceCount.fieldProps} />
          <NumberField label={t('recipes.scale.pieceWeight')} {...fields.pieceWeight.fieldProps} />
          <NumberField
            label={t('recipes.scale.loss')}
            placeholder="0"
            {...fields.loss.fieldProps}
          />
        </FieldRow>
      );
    case 'ingredient':
      return (
        <>
          <ChipGroup
            label={t('recipes.scale.ingredient')}
            layout="scroll"
            options={sumIngredientsByName(ingredients).map(({ name }) => ({
              value: name,
              label: name,
            }))}
            value={fields.ingredientName}
            onChange={fields.selectIngredient}
          />
          <NumberField label={t('recipes.scale.available')} {...fields.available.fieldProps} />
        </>
      );
  }
}
