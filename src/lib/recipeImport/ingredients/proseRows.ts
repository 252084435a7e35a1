// Finds the ingredients that only the method names: "Mix 500 g flour with 350 g water."
import type { IngredientRole } from '../../recipe';
import type { Step } from '../stages/methodStages';
import { type ParsedRow, parseRow } from './ingredientLine';
import { listRows, type RowGroup } from './rowGroup';

/** A number and up to five words, ending before a conjunction or the next number: "350 g warm water". */
const AMOUNT_PHRASE =
  /(?<![\d.,/-])\d[\d.,/-]{0,9}(?: \d\/\d)? ?\p{L}{1,12}(?: (?!(?:and|with|in|into|to|for|und|mit|et|e|y|con) )[\p{L}'’-]{1,24}){1,4}/gu;

const ESSENTIAL_ROLES: IngredientRole[] = ['flour', 'water', 'salt', 'starter'];

/** Beside a list, only the stated weight of an essential that the list lacks is an ingredient. */
function isMissingFromList(row: ParsedRow, listedRoles: ReadonlySet<IngredientRole>): boolean {
  if (listedRoles.size === 0) return row.catalogName !== undefined && row.reason !== 'missingUnit';
  return !row.reason && ESSENTIAL_ROLES.includes(row.role) && !listedRoles.has(row.role);
}

export function findProseRows(steps: readonly Step[], groups: readonly RowGroup[]): RowGroup {
  const listedRoles = new Set(listRows(groups).map(({ role }) => role));
  const rows = steps
    .flatMap(({ text }) => text.match(AMOUNT_PHRASE) ?? [])
    .flatMap((phrase) => parseRow(phrase) ?? [])
    .filter((row) => isMissingFromList(row, listedRoles));
  return { kind: 'dough', title: '', location: 'method', rows };
}
