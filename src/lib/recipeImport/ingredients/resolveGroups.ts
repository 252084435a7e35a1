// Turns the groups as written into groups in which every ingredient counts once.
import { MAX_INGREDIENT_COUNT } from '../../limits';
import { removeFloatError } from '../../math';
import { removeBuildReferences } from './buildReferences';
import { markForReview, type ParsedRow } from './ingredientLine';
import { removeMethodRepeats } from './repeatedRows';
import {
  isCompleteDough,
  isDoughFlour,
  isFinalDough,
  isSameIngredient,
  listRows,
  type RowGroup,
  sumGrams,
} from './rowGroup';
import { DEFAULT_FLOUR_GRAMS } from './weights';

/** An overall formula repeats the builds and the final dough, so only one of the two sides counts. */
function findOverallDuplicates(groups: readonly RowGroup[]): ParsedRow[] {
  if (!groups.some(({ kind }) => kind === 'overall')) return [];
  const duplicateKinds = groups.some(isFinalDough) ? ['overall'] : ['preferment', 'soaker'];
  return listRows(groups.filter(({ kind }) => duplicateKinds.includes(kind)));
}

/** A further list of the same ingredients is the same dough again, perhaps in another size. */
function findRepeatedDoughs(groups: readonly RowGroup[]): ParsedRow[] {
  const [firstDough, ...laterDoughs] = groups.filter(isCompleteDough);
  const firstNames = new Set(firstDough?.rows.map((row) => row.catalogName));
  return listRows(
    laterDoughs.filter(({ rows }) => rows.every((row) => firstNames.has(row.catalogName))),
  );
}

/** "2% salt" only summarises a recipe that also weighs its salt. */
function findPercentSummaries(rows: readonly ParsedRow[]): ParsedRow[] {
  const weighedRows = rows.filter((row) => row.reason !== 'percent');
  return rows.filter(
    (row) =>
      row.reason === 'percent' &&
      weighedRows.some((weighedRow) => isSameIngredient(weighedRow, row)),
  );
}

function rebasePercentRows(groups: readonly RowGroup[]): RowGroup[] {
  const weighedFlours = listRows(groups).filter(
    (row) => isDoughFlour(row) && row.reason !== 'percent',
  );
  const factor = sumGrams(weighedFlours) / DEFAULT_FLOUR_GRAMS || 1;
  return groups.map((group) => ({
    ...group,
    rows: group.rows.map((row) =>
      row.reason === 'percent' ? { ...row, grams: removeFloatError(row.grams * factor) } : row,
    ),
  }));
}

/** Outside the dough, neither a row's role nor its membership is in doubt. */
function excludeRow(row: ParsedRow): ParsedRow {
  const isResolved = row.reason === 'role' || row.reason === 'doughMembership';
  return { ...row, isExcludedFromDough: true, reason: isResolved ? undefined : row.reason };
}

/** After the dough, a group with an unknown heading may be a topping, and a second dough a variation. */
function applyGroupKinds(groups: readonly RowGroup[]): RowGroup[] {
  const doughIndex = groups.findIndex(isFinalDough);
  return groups.map((group, index) => {
    if (group.kind === 'excluded') return { ...group, rows: group.rows.map(excludeRow) };
    const isAfterDough = doughIndex !== -1 && index > doughIndex;
    if (!isAfterDough || !(group.kind === 'unknown' || isFinalDough(group))) return group;
    return { ...group, rows: group.rows.map((row) => markForReview(row, 'doughMembership')) };
  });
}

function omitRows(groups: readonly RowGroup[], omittedRows: readonly ParsedRow[]): RowGroup[] {
  const omitted = new Set(omittedRows);
  return groups
    .map((group) => ({ ...group, rows: group.rows.filter((row) => !omitted.has(row)) }))
    .filter(({ rows }) => rows.length > 0);
}

/** `omittedRows` are those that the baker should still see as text. */
export function resolveGroups(writtenGroups: readonly RowGroup[]): {
  groups: RowGroup[];
  omittedRows: ParsedRow[];
} {
  // Dropping the excess first bounds the work of the comparisons between rows.
  const excessRows = listRows(writtenGroups).slice(MAX_INGREDIENT_COUNT);
  const groups = removeMethodRepeats(omitRows(writtenGroups, excessRows));
  const summaryRows = [
    ...new Set([
      ...findOverallDuplicates(groups),
      ...findRepeatedDoughs(groups),
      ...findPercentSummaries(listRows(groups)),
    ]),
  ];
  return {
    groups: applyGroupKinds(
      removeBuildReferences(rebasePercentRows(omitRows(groups, summaryRows))),
    ),
    omittedRows: [...summaryRows, ...excessRows],
  };
}
