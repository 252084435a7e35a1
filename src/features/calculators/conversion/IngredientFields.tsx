import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { YEAST_TYPES } from '@/lib/calculators/conversion';
import { INGREDIENT_CATALOG } from '@/lib/ingredientCatalog';
import { DOUGH_GRAMS_RANGE, INGREDIENT_GRAMS_RANGE } from '@/lib/limits';
import { ChipGroup } from '@/ui/ChipGroup';
import { FieldRow } from '@/ui/form/FieldRow';

import { CalculatorField } from '../shared/CalculatorField';
import type { ModeFieldsProps } from './conversion';
import { IngredientSelect } from './IngredientSelect';

const YEAST_OPTIONS = YEAST_TYPES.map((value) => ({
  value,
  label: t(`calculators.conversion.yeastTypes.${value}`),
}));

export function PercentFields({ inputs, onChange }: ModeFieldsProps<'percent'>): ReactNode {
  return (
    <>
      <IngredientSelect
        entries={INGREDIENT_CATALOG}
        value={inputs.ingredientName}
        onChange={(ingredientName) => onChange({ ingredientName })}
      />
      <FieldRow>
        <CalculatorField
          label={t('calculators.conversion.weight')}
          range={INGREDIENT_GRAMS_RANGE}
          value={inputs.grams}
          onChange={(grams) => onChange({ grams })}
        />
        <CalculatorField
          label={t('editor.totalFlour')}
          range={DOUGH_GRAMS_RANGE}
          value={inputs.flourGrams}
          onChange={(flourGrams) => onChange({ flourGrams })}
        />
      </FieldRow>
    </>
  );
}

export function YeastFields({ inputs, onChange }: ModeFieldsProps<'yeast'>): ReactNode {
  return (
    <>
      <CalculatorField
        label={t('calculators.conversion.sourceYeastWeight')}
        range={INGREDIENT_GRAMS_RANGE}
        value={inputs.grams}
        onChange={(grams) => onChange({ grams })}
      />
      <ChipGroup
        label={t('calculators.conversion.sourceYeast')}
        layout="stretch"
        options={YEAST_OPTIONS}
        value={inputs.sourceType}
        onChange={(sourceType) => onChange({ sourceType })}
      />
      <ChipGroup
        label={t('calculators.conversion.targetYeast')}
        isLabelVisible
        layout="stretch"
        options={YEAST_OPTIONS}
        value={inputs.targetType}
        onChange={(targetType) => onChange({ targetType })}
      />
    </>
  );
}
