// The rows under one heading, and comparisons between rows.
import { MAX_INGREDIENT_COUNT } from '../../limits';
import { sumBy } from '../../math';
import type { GroupKind } from '../outline/headings';
import type { ParsedRow } from './ingredientLine';

export interface RowGroup {
  kind: GroupKind;
  title: string;
  /** Rows under a method heading, or directly after a step, may repeat those of the list. */
  location: 'list' | 'afterStep' | 'method';
  rows: ParsedRow[];
}

export function listRows(groups: readonly RowGroup[]): ParsedRow[] {
  return groups.flatMap(({ rows }) => rows);
}

export function sumGrams(rows: readonly ParsedRow[]): number {
  return sumBy(rows, (row) => row.grams);
}

export function isSameIngredient(first: ParsedRow, second: ParsedRow): boolean {
  return (
    first.role === second.role &&
    (first.role !== 'other' || first.catalogName === second.catalogName)
  );
}

export function isDoughFlour(row: ParsedRow): boolean {
  return row.role === 'flour' && !row.isExcludedFromDough;
}

export function isFinalDough({ kind, rows }: RowGroup): boolean {
  return (kind === 'dough' || kind === 'unknown') && rows.some(isDoughFlour);
}

/** Looks at no more rows than a recipe can have, because it is called once for each line. */
export function isCompleteDough(group: RowGroup): boolean {
  const rows = group.rows.slice(0, MAX_INGREDIENT_COUNT);
  return isFinalDough({ ...group, rows }) && rows.some(({ role }) => role === 'salt');
}
