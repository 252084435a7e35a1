// Finds the rows that state an amount a second time.
import { hasOwnHydration } from '../../recipe';
import { isBuildKind } from '../outline/headings';
import { markForReview, type ParsedRow } from './ingredientRow';
import {
  isCompleteDough,
  isDoughFlour,
  isFinalDough,
  isSameIngredient,
  isSameWeight,
  listRows,
  type RowGroup,
  sumGrams,
} from './rowGroup';

/** Under a method heading, any part of a listed amount is a repeat; elsewhere only the same amount is. */
function isRepeat(
  row: ParsedRow,
  { location }: RowGroup,
  listedRows: readonly ParsedRow[],
): boolean {
  const matches = listedRows.filter((listedRow) => isSameIngredient(listedRow, row));
  if (location === 'afterStep') return matches.some((match) => match.grams === row.grams);
  // A levain is heavier than the listed starter from which it is built.
  if (hasOwnHydration(row.role)) return matches.length > 0;
  return row.grams <= sumGrams(matches) || (listedRows.length > 0 && !row.entry);
}

export function removeMethodRepeats(groups: readonly RowGroup[]): RowGroup[] {
  const listedRows = listRows(groups.filter(({ location }) => location === 'list'));
  return groups.map((group) => {
    if (group.location === 'list') return group;
    const rows = group.rows.filter((row) => !isRepeat(row, group, listedRows));
    return { ...group, rows: rows.map((row) => markForReview(row, 'foundInMethod')) };
  });
}

/** "2% salt" only summarises a recipe that also weighs its salt. */
export function findPercentSummaries(groups: readonly RowGroup[]): ParsedRow[] {
  const rows = listRows(groups);
  const weighedRows = rows.filter((row) => row.reason !== 'percent');
  return rows.filter(
    (row) =>
      row.reason === 'percent' &&
      weighedRows.some((weighedRow) => isSameIngredient(weighedRow, row)),
  );
}

function sumFlourGrams(groups: readonly RowGroup[]): number {
  return sumGrams(listRows(groups).filter(isDoughFlour));
}

/** Whatever its heading, a dough with as much flour as the other parts together is their sum. */
function isOverallFormula(group: RowGroup, groups: readonly RowGroup[]): boolean {
  if (group.kind === 'overall') return true;
  const parts = groups.filter(
    (part) => part !== group && part.kind !== 'excluded' && part.rows.some(isDoughFlour),
  );
  return (
    isCompleteDough(group) &&
    parts.length > 1 &&
    parts.some(isCompleteDough) &&
    parts.every(({ kind }) => kind !== 'overall') &&
    isSameWeight(sumFlourGrams([group]), sumFlourGrams(parts))
  );
}

/** An overall formula repeats the builds and the final dough, so only one of the two sides counts. */
export function findOverallDuplicates(groups: readonly RowGroup[]): ParsedRow[] {
  const overall = groups.find((group) => isOverallFormula(group, groups));
  if (!overall) return [];
  return groups.some((group) => group !== overall && isFinalDough(group))
    ? listRows(groups.filter((group) => group === overall || group.kind === 'overall'))
    : listRows(groups.filter(({ kind }) => isBuildKind(kind)));
}

/** A further list of the same ingredients is the same dough again, perhaps in another size. */
export function findRepeatedDoughs(groups: readonly RowGroup[]): ParsedRow[] {
  const [firstDough, ...laterDoughs] = groups.filter(isCompleteDough);
  const firstEntries = new Set(firstDough?.rows.map((row) => row.entry));
  return listRows(
    laterDoughs.filter(({ rows }) => rows.every((row) => firstEntries.has(row.entry))),
  );
}
