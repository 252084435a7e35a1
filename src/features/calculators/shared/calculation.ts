// What each calculator derives from its inputs, for its own screen and for the save sheet.
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import type { Dough } from '@/lib/calculators/ingredientEdits';
import type { Note } from '@/lib/recipe';
import type { Quantity } from '@/lib/units';

export interface Figure {
  value: string;
  unit: string;
}

export interface Answer extends Figure {
  label: string;
  detail: string;
  /** Takes the position of `detail`. */
  warning?: string;
}

/** The parts of a recipe that change, or the reason why it cannot take the result. */
export type RecipeUpdate = Partial<Dough> | { refusal: string };

export type NoteContent = Pick<Note, 'text' | 'ambientTempC'>;

export interface SaveOptions {
  summary: string;
  newRecipe?: Dough;
  getRecipeUpdate?: (recipe: Dough) => RecipeUpdate;
  /** `getRecipeUpdate` applies to the loaded recipe and to no other. */
  isLimitedToLoadedRecipe?: boolean;
  note?: NoteContent;
}

export type Calculation =
  | { prompt: string; answer?: undefined; saveOptions?: undefined }
  | { prompt?: undefined; answer: Answer; saveOptions: SaveOptions };

export const INCOMPLETE_CALCULATION = { prompt: t('calculators.prompt') };
export const NO_FLOUR_CALCULATION = { prompt: t('recipes.formula.noFlour') };

export function createFigure(formatter: Formatter, value: number, quantity: Quantity): Figure {
  return { value: formatter.formatValue(value, quantity), unit: formatter.getUnitLabel(quantity) };
}

export function formatFigure({ value, unit }: Figure): string {
  return unit === t('format.unit.percent') ? `${value}${unit}` : `${value}\u00a0${unit}`;
}
