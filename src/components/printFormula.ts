import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { calculateBakersPct, calculateFormula, groupIngredients } from '@/lib/formula';
import type { Html } from '@/lib/html';
import { sumBy } from '@/lib/math';
import type { Ingredient, RecipeContent } from '@/lib/recipe';

import { renderPrintTable } from './printDocument';

/** One table for each preferment, the final dough and the toppings. */
export function renderFormulaTables(
  { formatPercent, formatWeight }: Formatter,
  recipe: RecipeContent,
): Html[] {
  const { totalFlourGrams } = calculateFormula(recipe.ingredients);
  const { preferments, finalMix, excluded } = groupIngredients(recipe);
  const prefermentRows = preferments.map(({ stage, ingredients }) => ({
    name: stage.title,
    grams: sumBy(ingredients, (row) => row.grams),
  }));

  function formatValues(grams: number): string[] {
    const bakersPct = calculateBakersPct(grams, totalFlourGrams);
    return [bakersPct === undefined ? '' : formatPercent(bakersPct), formatWeight(grams)];
  }

  function renderGroup(title: string, rows: Pick<Ingredient, 'name' | 'grams'>[]): Html {
    return renderPrintTable({
      title,
      valueLabels: [t('production.print.bakersPct'), t('production.print.weight')],
      rows: rows.map(({ name, grams }) => ({ name, values: formatValues(grams) })),
    });
  }

  return [
    ...preferments.map(({ stage, ingredients }) => renderGroup(stage.title, ingredients)),
    renderGroup(t(preferments.length > 0 ? 'recipes.formula.finalMix' : 'recipes.dough'), [
      ...finalMix,
      ...prefermentRows,
    ]),
    renderGroup(t('recipes.formula.excluded'), excluded),
  ];
}
