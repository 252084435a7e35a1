// The rows under one heading, and comparisons between rows.
import { MAX_INGREDIENT_COUNT } from '../../limits';
import { sumBy } from '../../math';
import type { GroupKind } from '../outline/headings';
import type { ParsedRow } from './ingredientRow';

export interface RowGroup {
  kind: GroupKind;
  title: string;
  /** Rows under a method heading, or directly after a step, may repeat those of the list. */
  location: 'list' | 'afterStep' | 'method';
  rows: ParsedRow[];
}

/** Authors round a sum, and allow for what stays in the jar. */
const WEIGHT_TOLERANCE = 0.03;

export function listRows(groups: readonly RowGroup[]): ParsedRow[] {
  return groups.flatMap(({ rows }) => rows);
}

export function sumGrams(rows: readonly ParsedRow[]): number {
  return sumBy(rows, (row) => row.grams);
}

export function isSameWeight(grams: number, referenceGrams: number): boolean {
  return Math.abs(grams / referenceGrams - 1) <= WEIGHT_TOLERANCE;
}

export function isSameIngredient(first: ParsedRow, second: ParsedRow): boolean {
  return first.role === second.role && (first.role !== 'other' || first.entry === second.entry);
}

export function isDoughFlour(row: ParsedRow): boolean {
  return row.role === 'flour' && !row.isExcludedFromDough;
}

export function hasFlourAndSalt(rows: readonly ParsedRow[]): boolean {
  return rows.some(isDoughFlour) && rows.some(({ role }) => role === 'salt');
}

export function isFinalDough({ kind, rows }: RowGroup): boolean {
  return (kind === 'dough' || kind === 'unknown') && rows.some(isDoughFlour);
}

/** Looks at no more rows than a recipe can have, because it is called once for each line. */
export function isCompleteDough(group: RowGroup): boolean {
  const rows = group.rows.slice(0, MAX_INGREDIENT_COUNT);
  return isFinalDough({ ...group, rows }) && hasFlourAndSalt(rows);
}
