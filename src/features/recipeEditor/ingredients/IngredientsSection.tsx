import type { ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { MAX_INGREDIENT_COUNT } from '@/lib/limits';
import { useServices } from '@/state/services';
import { ListCard } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { FieldError } from '@/ui/form/FieldError';
import { FormNumberField } from '@/ui/form/FormFields';
import { AddRow } from '@/ui/ListRow';
import type { MenuItem } from '@/ui/overlay/useOverlay';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import {
  createIngredientValues,
  type EntryMode,
  type IngredientValues,
  useRecipeForm,
} from '../form/formValues';
import { convertEntryMode } from '../form/ingredientRows';
import { useRowMenu } from '../useRowMenu';
import { IngredientRow } from './IngredientRow';

export function IngredientsSection(): ReactNode {
  const formatter = useFormatter();
  const { createId } = useServices();
  const { control, getValues, setValue, clearErrors } = useRecipeForm();
  const { field: entryMode, fieldState } = useController({ control, name: 'entryMode' });
  const { fields, append, replace, move, remove, insert } = useFieldArray({
    control,
    name: 'ingredients',
  });
  const openRowMenu = useRowMenu<IngredientValues>({
    rowCount: fields.length,
    move,
    remove,
    insert,
  });

  function handleModeChange(mode: EntryMode): void {
    if (mode === entryMode.value) return;
    const { totalFlour, ingredients } = convertEntryMode(formatter, getValues(), mode);
    clearErrors('ingredients');
    setValue('totalFlour', totalFlour);
    replace(ingredients);
    entryMode.onChange(mode);
  }

  function handleAdd(): void {
    append(createIngredientValues(formatter, { id: createId(), name: '', role: 'other' }), {
      focusName: `ingredients.${fields.length}.name`,
    });
  }

  function handleMenuPress(index: number, name: string, detailsItem: MenuItem): void {
    openRowMenu(index, name, getValues(`ingredients.${index}`), [detailsItem]);
  }

  return (
    <Section
      title={t('editor.ingredients')}
      accessory={
        <ChipGroup
          label={t('editor.entryMode')}
          options={[
            { value: 'weight', label: t(`settings.weightUnits.${formatter.units.weightUnit}`) },
            { value: 'percent', label: t('format.unit.percent') },
          ]}
          value={entryMode.value}
          onChange={handleModeChange}
        />
      }
    >
      {entryMode.value === 'percent' && (
        <>
          <FormNumberField
            control={control}
            name="totalFlour"
            quantity="weight"
            label={t('editor.totalFlour')}
          />
          <Text variant="caption" color="textSecondary">
            {t('editor.totalFlourHint')}
          </Text>
        </>
      )}
      <ListCard>
        {fields.map(({ id }, index) => (
          <IngredientRow
            key={id}
            index={index}
            entryMode={entryMode.value}
            onMenuPress={handleMenuPress}
          />
        ))}
        {fields.length < MAX_INGREDIENT_COUNT && (
          <AddRow label={t('editor.addIngredient')} onPress={handleAdd} />
        )}
      </ListCard>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
