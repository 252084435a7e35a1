// Splits a line that lists several ingredients: "500 g flour, sifted, 350 g water" has two.
import { MAX_MEASURED_LENGTH } from '../text/measurements';
import { removeParentheses } from '../text/words';
import { type ParsedRow, parseRow } from './ingredientRow';

/** Matches before a separator that is outside parentheses. */
const BEFORE_SEPARATOR = /(?=(?:[,;] | [|+&/·•] | (?:and|und|et|e|y) )(?![^(]*\)))/i;
const LEADING_SEPARATOR = /^[ ,;|+&/·•]*(?:(?:and|und|et|e|y) )?/i;
const METRIC_AMOUNT = /\d ?(?:k?g|gr|ml)\b/gi;
const BEFORE_METRIC_AMOUNT = /(?<=\p{L})(?=[ /][\d.,]+ ?(?:k?g|gr|ml) )/iu;
const AFTER_METRIC_AMOUNT = /(?<=\d ?(?:k?g|gr|ml))(?=[ /]\p{L})/iu;
const TRAILING_METRIC_AMOUNT = /\d ?(?:k?g|gr|ml)$/i;
/** Two amounts may describe one ingredient: "500 g flour of which 100 g rye". */
const MIN_UNSEPARATED_ITEM_COUNT = 3;
/** The time of `parseItems` can be quadratic in its number of parts. */
const MAX_PART_COUNT = 16;

export const ALTERNATIVE_PREFIX = /^(?:or|oder|ou|o|oppure)(?: |:|$)/i;

/** A list without separators is split at its amounts: "flour 500g water 350g salt 10g". */
function getItemBoundary(line: string): RegExp {
  const amountCount = line.match(METRIC_AMOUNT)?.length ?? 0;
  if (
    amountCount < MIN_UNSEPARATED_ITEM_COUNT ||
    BEFORE_SEPARATOR.test(line) ||
    /\(| or /.test(line)
  ) {
    return BEFORE_SEPARATOR;
  }
  return TRAILING_METRIC_AMOUNT.test(line) ? AFTER_METRIC_AMOUNT : BEFORE_METRIC_AMOUNT;
}

function hasNumberOutsideParentheses({ sourceText }: ParsedRow): boolean {
  return /\p{N}/u.test(removeParentheses(sourceText));
}

function isNextItem(row: ParsedRow, previousRow: ParsedRow): boolean {
  // "500 g flour: 450 g white + 50 g rye"
  const isBreakdown =
    previousRow.reason === 'multipleAmounts' && /:| (?:from|with) /.test(previousRow.sourceText);
  // "500 g Mehl, 550 Weizen"
  const isTypeNumber =
    row.reason === 'missingUnit' && !previousRow.reason && row.role === previousRow.role;
  // "14 oz water, ice cold (1.75 cups)"
  const isEquivalent =
    hasNumberOutsideParentheses(previousRow) &&
    !hasNumberOutsideParentheses(row) &&
    row.role === previousRow.role;
  return !isBreakdown && !isTypeNumber && !isEquivalent && !ALTERNATIVE_PREFIX.test(row.sourceText);
}

/** A part that does not start an item continues the one before it, as "sifted" does. */
function parseItems(parts: readonly string[]): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let item: { text: string; row?: ParsedRow } = { text: '' };
  for (const part of parts) {
    const nextRow = item.text ? parseRow(part.replace(LEADING_SEPARATOR, '')) : undefined;
    const row = nextRow?.entry && (item.row ?? parseRow(item.text));
    if (row && isNextItem(nextRow, row)) {
      rows.push(row);
      item = { text: nextRow.sourceText, row: nextRow };
    } else {
      item = { text: item.text + part };
    }
  }
  return rows.concat(item.row ?? parseRow(item.text) ?? []);
}

/** Returns no rows when `line` is not a weighable ingredient or a list of them. */
export function parseIngredientRow(line: string): ParsedRow[] {
  if (line.length > MAX_MEASURED_LENGTH) return [];
  const parts = line.split(getItemBoundary(line));
  return parts.length > MAX_PART_COUNT ? [] : parseItems(parts);
}
