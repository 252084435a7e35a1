// Removes the rows of the method that repeat the ingredient list.
import { markForReview, type ParsedRow } from './ingredientLine';
import { isSameIngredient, listRows, type RowGroup, sumGrams } from './rowGroup';

/** Under a method heading, any part of a listed amount is a repeat; elsewhere only the same amount is. */
function isRepeat(
  row: ParsedRow,
  { location }: RowGroup,
  listedRows: readonly ParsedRow[],
): boolean {
  const matches = listedRows.filter((listedRow) => isSameIngredient(listedRow, row));
  if (location === 'afterStep') return matches.some((match) => match.grams === row.grams);
  return row.grams <= sumGrams(matches) || (listedRows.length > 0 && !row.catalogName);
}

export function removeMethodRepeats(groups: readonly RowGroup[]): RowGroup[] {
  const listedRows = listRows(groups.filter(({ location }) => location === 'list'));
  return groups.map((group) => {
    if (group.location === 'list') return group;
    const rows = group.rows.filter((row) => !isRepeat(row, group, listedRows));
    return { ...group, rows: rows.map((row) => markForReview(row, 'foundInMethod')) };
  });
}
