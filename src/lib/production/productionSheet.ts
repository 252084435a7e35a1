import { MAX_DOUGH_GRAMS, type NumberRange } from '../limits';

export const MAX_ORDER_LINE_COUNT = 100;
/** For one dough. */
export const MAX_BATCH_COUNT = 100;
/** The minimum rejects a capacity that was typed in kilograms. */
export const MIXER_CAPACITY_GRAMS_RANGE: NumberRange = {
  quantity: 'weight',
  min: 500,
  max: MAX_DOUGH_GRAMS,
};

export interface Pieces {
  pieceCount: number;
  /** Dough weight, without toppings and fillings. */
  pieceGrams: number;
}

export interface OrderLine extends Pieces {
  /** Unique within its sheet. */
  id: string;
  recipeId: string;
  /** Identifies the line after its recipe has been deleted. */
  recipeName: string;
}

export interface SheetSettings {
  name: string;
  lossPct: number;
  /** Without a capacity, each dough is one batch. */
  mixerCapacityGrams?: number;
}

export interface ProductionSheet extends SheetSettings {
  id: string;
  lines: OrderLine[];
  createdAt: number;
  updatedAt: number;
}

/** Replaces the line that has the id of `line`, or else inserts `line` at `insertIndex`. */
export function upsertOrderLine(
  lines: readonly OrderLine[],
  line: OrderLine,
  insertIndex = lines.length,
): OrderLine[] {
  if (lines.some(({ id }) => id === line.id)) {
    return lines.map((existingLine) => (existingLine.id === line.id ? line : existingLine));
  }
  return [...lines.slice(0, insertIndex), line, ...lines.slice(insertIndex)];
}
