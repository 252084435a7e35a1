// Reads the text of one ingredient, without regard to the text around it.
import { DEFAULT_HYDRATION_PCT } from '../../formula';
import type { CatalogEntry } from '../../ingredientCatalog';
import { HYDRATION_PCT_RANGE, INGREDIENT_GRAMS_RANGE, isInRange } from '../../limits';
import { hasOwnHydration, type Ingredient } from '../../recipe';
import type { ReviewReason } from '../importedRecipe';
import { hasInstructionVerb } from '../stages/activities';
import { countWords, formatName, removeParentheses } from '../text/words';
import { type LineAmounts, splitAmounts } from './amounts';
import { hasNonDoughPurpose, identifyIngredient, joinDescription } from './descriptions';
import { calculateWeight } from './weights';

export interface ParsedRow extends Omit<Ingredient, 'id'> {
  sourceText: string;
  entry?: CatalogEntry;
  reason?: ReviewReason;
}

/** A line with more words than this before its amount is a sentence. */
const MAX_LEADING_WORD_COUNT = 7;
/** "60% hydration" or "hydration: 60%". */
const STATED_HYDRATION =
  /(?:at )?(\d{2,3}(?:\.\d)?) ?% (?:de |di )?(?:hydra|idrata|hidrata)\p{L}*|(?:hydra|idrata|hidrata)\p{L}*:? (\d{2,3}) ?%/iu;

/** A review reason never replaces an earlier one. */
export function markForReview(row: ParsedRow, reason: ReviewReason): ParsedRow {
  return { ...row, reason: row.reason ?? reason };
}

function parseHydrationPct(text: string): number | undefined {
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
  const { role, waterContentPct } = entry;
  const knownRow = { ...row, entry, role, waterContentPct };
  if (!hasOwnHydration(role)) return knownRow;

  const statedPct = parseHydrationPct(row.sourceText);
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
