// Finds the ingredients that only the method names: "Mix 500 g flour with 350 g water."
import type { IngredientRole } from '../../recipe';
import type { Step } from '../stages/methodStages';
import { type ParsedRow, parseRow } from './ingredientRow';
import { listRows, type RowGroup } from './rowGroup';

/** A number and up to five words, ending before a conjunction or the next number: "350 g warm water". */
const AMOUNT_PHRASE =
  /(?<![\d.,-]|\d\/)\d[\d.,/-]{0,9}(?: \d\/\d)? ?\p{L}{1,12}\)?(?: (?!(?:and|with|in|into|to|for|und|mit|et|e|y|con) )[\p{L}'’-]{1,24}){1,4}(?: \(\d+ ?(?:g|ml)\))?/gu;
const ADDITION_PREFIX = /\b(?:another|an extra|an additional|a further) $/i;

const ESSENTIAL_ROLES: IngredientRole[] = ['flour', 'water', 'salt', 'starter'];

/** Beside a list, only the stated weight of an essential that the list lacks is an ingredient. */
function isMissingFromList(row: ParsedRow, listedRoles: ReadonlySet<IngredientRole>): boolean {
  if (listedRoles.size === 0) return row.entry !== undefined && row.reason !== 'missingUnit';
  return !row.reason && ESSENTIAL_ROLES.includes(row.role) && !listedRoles.has(row.role);
}

function parsePhrases(text: string): ParsedRow[] {
  return [...text.matchAll(AMOUNT_PHRASE)].flatMap(([phrase]) => parseRow(phrase) ?? []);
}

/** "Add another 25 g water" adds to the list, unless the steps divide the listed water between them. */
function isAdditionalWater(row: ParsedRow, waterRows: readonly ParsedRow[], text: string): boolean {
  return (
    waterRows.length === 1 &&
    waterRows.includes(row) &&
    ADDITION_PREFIX.test(text.slice(0, text.indexOf(row.sourceText)))
  );
}

export function findProseRows(steps: readonly Step[], groups: readonly RowGroup[]): RowGroup {
  const listedRoles = new Set(listRows(groups).map(({ role }) => role));
  const text = steps.map((step) => step.text).join('\n');
  const proseRows = parsePhrases(text);
  const waterRows = proseRows.filter(({ role, reason }) => role === 'water' && !reason);
  const rows = proseRows.filter(
    (row) => isMissingFromList(row, listedRoles) || isAdditionalWater(row, waterRows, text),
  );
  return { kind: 'dough', title: '', location: 'afterStep', rows };
}
