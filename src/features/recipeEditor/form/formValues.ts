// What the recipe editor holds while the baker types, and how it is filled from a recipe.
import { useFormContext, type UseFormReturn } from 'react-hook-form';

import type { Formatter } from '@/i18n/formatter';
import { createNumberInput, type NumberInput } from '@/i18n/numberInput';
import type { Category, IngredientRole, RecipeContent, StageKind } from '@/lib/recipe';
import type { ImportedIngredient, ImportedStage, Review } from '@/lib/recipeImport/importedRecipe';
import { MIN_PER_HOUR } from '@/lib/time';

const DEFAULT_TOTAL_FLOUR_GRAMS = 1000;

export type EntryMode = 'weight' | 'percent';

/** A row keeps both amounts; `entryMode` selects the one that counts. */
export interface IngredientValues extends Record<EntryMode, NumberInput> {
  /** Not `id`, which useFieldArray reserves. */
  rowId: string;
  name: string;
  role: IngredientRole;
  hydration: NumberInput;
  waterContent: NumberInput;
  isExcludedFromDough: boolean;
  /** Empty when the baker has not chosen a stage. */
  stageId: string;
  /** Set on a pasted estimate, and null once the baker has confirmed it. */
  review?: Review | null;
}

export interface StageValues {
  rowId: string;
  kind: StageKind;
  title: string;
  instructions: string;
  /** The instructions with their temperature tokens, which are kept unless the baker edits the text. */
  storedInstructions: string;
  hours: NumberInput;
  minutes: NumberInput;
  reminderIntervalMin: NumberInput;
  reminderCount: NumberInput;
  reminderLabel: string;
  preheatLeadMin: NumberInput;
  lessonId: string;
  review?: Review | null;
}

export interface RecipeValues {
  name: string;
  category: Category;
  yieldNote: string;
  doughTempC: NumberInput;
  equipment: string;
  sourcePackId: string;
  entryMode: EntryMode;
  totalFlour: NumberInput;
  /** The template that the stages came from; it assigns rows without a stage by their role. */
  templateCategory: Category | null;
  ingredients: IngredientValues[];
  stages: StageValues[];
}

/** A recipe whose ingredients may still lack a weight. */
export interface RecipeDraft extends Omit<RecipeContent, 'ingredients'> {
  ingredients: (Omit<ImportedIngredient, 'grams'> & { grams?: number })[];
  stages: ImportedStage[];
}

export function useRecipeForm(): UseFormReturn<RecipeValues, unknown, RecipeContent> {
  return useFormContext<RecipeValues, unknown, RecipeContent>();
}

export function createIngredientValues(
  formatter: Formatter,
  ingredient: RecipeDraft['ingredients'][number],
): IngredientValues {
  return {
    rowId: ingredient.id,
    name: ingredient.name,
    role: ingredient.role,
    weight: createNumberInput(formatter, ingredient.grams, 'weight'),
    percent: { text: '' },
    hydration: createNumberInput(formatter, ingredient.hydrationPct, 'percent'),
    waterContent: createNumberInput(formatter, ingredient.waterContentPct, 'percent'),
    isExcludedFromDough: ingredient.isExcludedFromDough ?? false,
    stageId: ingredient.stageId ?? '',
    review: ingredient.review,
  };
}

export function createStageValues(formatter: Formatter, stage: ImportedStage): StageValues {
  return {
    rowId: stage.id,
    kind: stage.kind,
    title: stage.title,
    instructions: formatter.formatTemperatureTokens(stage.instructions),
    storedInstructions: stage.instructions,
    hours: createNumberInput(
      formatter,
      Math.floor(stage.durationMin / MIN_PER_HOUR) || undefined,
      'hours',
    ),
    minutes: createNumberInput(formatter, stage.durationMin % MIN_PER_HOUR || undefined, 'minutes'),
    reminderIntervalMin: createNumberInput(formatter, stage.reminderIntervalMin, 'minutes'),
    reminderCount: createNumberInput(formatter, stage.reminderCount, 'unitless'),
    reminderLabel: stage.reminderLabel ?? '',
    preheatLeadMin: createNumberInput(formatter, stage.preheatLeadMin, 'minutes'),
    lessonId: stage.lessonId ?? '',
    review: stage.review,
  };
}

export function createRecipeValues(formatter: Formatter, draft: RecipeDraft): RecipeValues {
  return {
    name: draft.name,
    category: draft.category,
    yieldNote: draft.yieldNote ?? '',
    doughTempC: createNumberInput(formatter, draft.doughTempC, 'temperature'),
    equipment: draft.equipment ?? '',
    sourcePackId: draft.sourcePackId ?? '',
    entryMode: 'weight',
    totalFlour: createNumberInput(formatter, DEFAULT_TOTAL_FLOUR_GRAMS, 'weight'),
    templateCategory: null,
    ingredients: draft.ingredients.map((ingredient) =>
      createIngredientValues(formatter, ingredient),
    ),
    stages: draft.stages.map((stage) => createStageValues(formatter, stage)),
  };
}
