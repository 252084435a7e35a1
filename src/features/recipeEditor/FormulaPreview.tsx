import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '@/i18n/FormatterProvider';
import { calculateFormula, type Formula } from '@/lib/formula';

import { type RecipeValues, useRecipeForm } from './form/formValues';
import { type IngredientRows, readIngredientRows } from './form/ingredientRows';

type FormulaPreview = IngredientRows & { formula: Formula };

const FormulaPreviewContext = createContext<FormulaPreview>({
  ingredients: [],
  remainderIndex: -1,
  formula: calculateFormula([]),
});

/** Calculates the formula once per keystroke, for the few components that show a part of it. */
export function FormulaPreviewProvider({ children }: PropsWithChildren): ReactNode {
  const formatter = useFormatter();
  const { control } = useRecipeForm();
  const rows = useWatch({
    control,
    compute: (values: RecipeValues) => readIngredientRows(formatter, values),
  });
  return (
    <FormulaPreviewContext value={{ ...rows, formula: calculateFormula(rows.ingredients) }}>
      {children}
    </FormulaPreviewContext>
  );
}

export function useFormulaPreview(): FormulaPreview {
  return use(FormulaPreviewContext);
}
