import { useState } from 'react';

import { calculateFormula } from '@/lib/formula';
import {
  DOUGH_GRAMS_RANGE,
  INGREDIENT_GRAMS_RANGE,
  LOSS_PCT_RANGE,
  MULTIPLIER_RANGE,
  PIECE_COUNT_RANGE,
} from '@/lib/limits';
import type { Ingredient } from '@/lib/recipe';
import { type ScaleTarget, sumIngredientsByName } from '@/lib/scaling';
import { type LiveNumber, useLiveNumber } from '@/ui/form/useLiveNumber';

type NumberName = 'multiplier' | 'total' | 'pieceCount' | 'pieceWeight' | 'loss' | 'available';

export interface ScaleFields extends Record<NumberName, LiveNumber> {
  mode: ScaleTarget['mode'];
  setMode: (mode: ScaleTarget['mode']) => void;
  ingredientName: string | undefined;
  selectIngredient: (name: string) => void;
}

export function useScaleFields(ingredients: Ingredient[]): ScaleFields {
  const totals = sumIngredientsByName(ingredients);
  const [mode, setMode] = useState<ScaleTarget['mode']>('multiplier');
  const [ingredientName, setIngredientName] = useState(totals[0]?.name);
  const multiplier = useLiveNumber(MULTIPLIER_RANGE, 2);
  const total = useLiveNumber(DOUGH_GRAMS_RANGE, calculateFormula(ingredients).totalGrams);
  const pieceCount = useLiveNumber(PIECE_COUNT_RANGE);
  const pieceWeight = useLiveNumber(DOUGH_GRAMS_RANGE);
  const loss = useLiveNumber(LOSS_PCT_RANGE);
  const available = useLiveNumber(INGREDIENT_GRAMS_RANGE, totals[0]?.grams);

  function selectIngredient(name: string): void {
    setIngredientName(name);
    const isAmountTyped = available.fieldProps.value.exactValue === undefined && !available.isBlank;
    if (!isAmountTyped) available.setValue(totals.find((row) => row.name === name)?.grams);
  }

  return {
    mode,
    setMode,
    ingredientName,
    selectIngredient,
    multiplier,
    total,
    pieceCount,
    pieceWeight,
    loss,
    available,
  };
}

/** Returns undefined while a field of the selected mode is missing or invalid. */
export function getScaleTarget({
  mode,
  ingredientName,
  multiplier,
  total,
  pieceCount,
  pieceWeight,
  loss,
  available,
}: ScaleFields): ScaleTarget | undefined {
  switch (mode) {
    case 'multiplier':
      return multiplier.value === undefined ? undefined : { mode, multiplier: multiplier.value };
    case 'total':
      return total.value === undefined ? undefined : { mode, totalGrams: total.value };
    case 'pieces': {
      const lossPct = loss.isBlank ? 0 : loss.value;
      if (
        pieceCount.value === undefined ||
        pieceWeight.value === undefined ||
        lossPct === undefined
      ) {
        return undefined;
      }
      return { mode, pieceCount: pieceCount.value, pieceGrams: pieceWeight.value, lossPct };
    }
    case 'ingredient':
      if (ingredientName === undefined || available.value === undefined) return undefined;
      return { mode, ingredientName, availableGrams: available.value };
  }
}
