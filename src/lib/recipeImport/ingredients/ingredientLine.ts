// Reads one line as ingredient rows, without regard to the lines around it.
import { DEFAULT_HYDRATION_PCT } from '../../formula';
import type { CatalogEntry } from '../../ingredientCatalog';
import { HYDRATION_PCT_RANGE, INGREDIENT_GRAMS_RANGE, isInRange } from '../../limits';
import { hasOwnHydration, type Ingredient } from '../../recipe';
import type { ReviewReason } from '../importedRecipe';
import { hasInstructionVerb } from '../stages/activities';
import { MAX_MEASURED_LENGTH } from '../text/measurements';
import { countWords, formatName, removeParentheses } from '../text/words';
import { type LineAmounts, splitAmounts } from './amounts';
import { hasNonDoughPurpose, identifyIngredient, joinDescription } from './descriptions';
import { calculateWeight } from './weights';

export interface ParsedRow extends Omit<Ingredient, 'id'> {
  sourceText: string;
  /** The name of the row's catalog entry. */
  catalogName?: string;
  reason?: ReviewReason;
}

/** A line with more words than this before its amount is a sentence. */
const MAX_LEADING_WORD_COUNT = 7;
/** "60% hydration" or "hydration: 60%". */
const STATED_HYDRATION =
  /(?:at )?(\d{2,3}(?:\.\d)?) ?% (?:de |di )?(?:hydra|idrata|hidrata)\p{L}*|(?:hydra|idrata|hidrata)\p{L}*:? (\d{2,3}) ?%/iu;
/** Splits before a separator that is outside parentheses. */
const BEFORE_LIST_SEPARATOR = /(?=(?:[,;] | [|+&/·•] | (?:and|und|et|e|y) )(?![^(]*\)))/i;
const LEADING_LIST_SEPARATOR = /^ ?\S+ (?:and )?/;
const ALTERNATIVE = /^(?:or|oder|ou|o|oppure) /i;

/** A review reason never replaces an earlier one. */
export function markForReview(row: ParsedRow, reason: ReviewReason): ParsedRow {
  return { ...row, reason: row.reason ?? reason };
}

function readHydrationPct(text: string): number | undefined {
  const [, leadingPct, trailingPct] = STATED_HYDRATION.exec(text) ?? [];
  const hydrationPct = Number(leadingPct ?? trailingPct);
  return isInRange(hydrationPct, HYDRATION_PCT_RANGE) ? hydrationPct : undefined;
}

/** Stiff cultures vary, and the percentage in "starter (80%)" may be its hydration. */
function isHydrationUncertain(entry: CatalogEntry, { equivalents }: LineAmounts): boolean {
  return (
    entry.hydrationPct !== DEFAULT_HYDRATION_PCT ||
    equivalents.some(
      ({ dimension, min }) => dimension === 'percent' && min >= 50 && min !== DEFAULT_HYDRATION_PCT,
    )
  );
}

function applyCatalogEntry(row: ParsedRow, entry: CatalogEntry, amounts: LineAmounts): ParsedRow {
  const { name: catalogName, role, waterContentPct } = entry;
  const knownRow = { ...row, catalogName, role, waterContentPct };
  if (entry.isUsuallyTopping && !row.isExcludedFromDough) {
    return markForReview({ ...knownRow, isExcludedFromDough: true }, 'doughMembership');
  }
  if (!hasOwnHydration(role)) return knownRow;

  const statedPct = readHydrationPct(row.sourceText);
  const culture = { ...knownRow, hydrationPct: statedPct ?? entry.hydrationPct };
  return statedPct === undefined && isHydrationUncertain(entry, amounts)
    ? markForReview(culture, 'hydration')
    : culture;
}

function isSentence({ textBefore, textAfter }: LineAmounts): boolean {
  const words = removeParentheses(textBefore);
  // Words run up to the amount and the ingredient follows it: "throw away 100 g of starter".
  const isMidSentence =
    /\S \p{L}+ $/u.test(textBefore) &&
    /^ \p{L}/u.test(textAfter) &&
    identifyIngredient(textAfter).entry !== undefined;
  return isMidSentence || countWords(words) > MAX_LEADING_WORD_COUNT || hasInstructionVerb(words);
}

export function parseRow(sourceText: string): ParsedRow | undefined {
  const amounts = splitAmounts(sourceText.replace(STATED_HYDRATION, '').trim());
  if (!amounts || isSentence(amounts)) return undefined;
  const description = joinDescription(amounts);
  const { entry, isRoleCertain } = identifyIngredient(description);
  const weight = calculateWeight(amounts, entry);
  if (!description || !weight || !isInRange(weight.grams, INGREDIENT_GRAMS_RANGE)) return undefined;

  const row: ParsedRow = {
    sourceText,
    name: formatName(description),
    role: 'other',
    grams: weight.grams,
    isExcludedFromDough: hasNonDoughPurpose(description) || undefined,
    reason: weight.reason ?? (isRoleCertain ? undefined : 'role'),
  };
  return entry ? applyCatalogEntry(row, entry, amounts) : row;
}

/** False for an alternative, and for a breakdown such as "500 g flour: 450 g white + 50 g rye". */
function isNextItem(candidate: string, previousItem: string): boolean {
  const row = parseRow(candidate);
  if (!row?.catalogName || row.reason === 'missingUnit' || ALTERNATIVE.test(candidate))
    return false;
  const previousRow = parseRow(previousItem);
  return (
    previousRow !== undefined &&
    !(previousRow.reason === 'multipleAmounts' && previousItem.includes(':'))
  );
}

/** "500 g flour, sifted, 350 g water" has two items. */
function splitListItems(line: string): string[] {
  const items: string[] = [];
  let item = '';
  for (const part of line.split(BEFORE_LIST_SEPARATOR)) {
    const candidate = part.replace(LEADING_LIST_SEPARATOR, '');
    if (item !== '' && isNextItem(candidate, item)) {
      items.push(item);
      item = candidate;
    } else {
      item += part;
    }
  }
  return [...items, item];
}

/** Returns no rows when `line` is not a weighable ingredient or a list of them. */
export function parseIngredientLine(line: string): ParsedRow[] {
  if (line.length > MAX_MEASURED_LENGTH) return [];
  return splitListItems(line).flatMap((item) => parseRow(item) ?? []);
}
