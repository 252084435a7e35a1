// Turns the groups as written into groups in which every ingredient counts once.
import { MAX_INGREDIENT_COUNT } from '../../limits';
import { removeFloatError } from '../../math';
import { removeBuildReferences } from './buildReferences';
import { markForReview, type ParsedRow } from './ingredientRow';
import {
  findOverallDuplicates,
  findPercentSummaries,
  findRepeatedDoughs,
  removeMethodRepeats,
} from './repeatedRows';
import {
  isCompleteDough,
  isDoughFlour,
  isFinalDough,
  listRows,
  type RowGroup,
  sumGrams,
} from './rowGroup';
import { DEFAULT_FLOUR_GRAMS } from './weights';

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

/** Outside the dough, a row's role does not matter. */
function excludeRow(row: ParsedRow): ParsedRow {
  return {
    ...row,
    isExcludedFromDough: true,
    reason: row.reason === 'role' ? undefined : row.reason,
  };
}

/** After the dough, a group with an unknown heading may be a topping, and a second dough a variation. */
function applyGroupKinds(groups: readonly RowGroup[]): RowGroup[] {
  // A heading such as "Flatbread with garlic sauce" cannot exclude the only flour.
  const dough =
    groups.find(isCompleteDough) ??
    groups.find(isFinalDough) ??
    groups.find(({ rows }) => rows.some(isDoughFlour));
  return groups.map((group, index) => {
    if (group === dough) return group;
    if (group.kind === 'excluded') return { ...group, rows: group.rows.map(excludeRow) };
    const isAfterDough = dough !== undefined && index > groups.indexOf(dough);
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
  let groups = removeMethodRepeats(omitRows(writtenGroups, excessRows));
  const repeatedRows: ParsedRow[] = [];
  // In sequence, so that two searches cannot each omit the other's copy.
  for (const findRepeats of [findPercentSummaries, findOverallDuplicates, findRepeatedDoughs]) {
    repeatedRows.push(...findRepeats(groups));
    groups = omitRows(groups, repeatedRows);
  }
  return {
    groups: applyGroupKinds(removeBuildReferences(rebasePercentRows(groups))),
    omittedRows: [...repeatedRows, ...excessRows],
  };
}
