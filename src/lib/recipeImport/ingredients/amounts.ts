// Separates the amounts on an ingredient's line from the words around them.
import {
  findMeasurements,
  isMetric,
  type Measurement,
  UNITLESS_MARKER,
} from '../text/measurements';
import { normalizeNumbers } from '../text/normalizeNumbers';
import { hasLetter } from '../text/words';

export interface LineAmounts {
  /** One amount in each of the units that the line gives: "1 cup (120 g)". */
  equivalents: Measurement[];
  /** True when the line has a further weight or volume: "350 g water, plus 25 g for the salt". */
  hasOtherAmount: boolean;
  /** That further amount, when it follows "plus". */
  addition?: Measurement;
  textBefore: string;
  textAfter: string;
}

/** Words that may stand beside an amount without being part of the name. */
const QUALIFIERS =
  /\b(?:about|approx(?:imately)?|around|roughly|scant|ca|circa|etwa|environ|aprox|unos)\b\.?/gi;
const EQUIVALENCE_WORDS = /\b(?:or|plus|and|x)\b/gi;
const ADDITION = /^ (?:plus|and) $/i;
const MULTIPLICATION = /^ ?[x×] $/i;
/** An amount after the name restates the first one when it ends its phrase: "2 cups flour (250 g)". */
const PHRASE_END = /^\.? ?(?:$|[)|/,;]|total)/i;
const ANOTHER_AMOUNT_PREFIX = /\b(?:plus|extra|another|or|oder|ou|o|to)\b/i;
/** Before the amount of a substitute: "7 g dry yeast or 21 g fresh yeast". */
const SUBSTITUTE_PREFIX = /\b(?:or|oder|ou|o|oppure) $/i;
/** A percentage that describes the ingredient: "82% fat". */
const PROPERTY_AFTER_PERCENT = /^ ?(?:fat|fett|protein|extraction)/i;
const LEADING_NUMBER = /^[\d¼-¾⅐-⅞][\d./¼-¾⅐-⅞-]*(?: \d\/\d)?(?= )/;
/** A table cell that starts with a number but was not read as an amount. */
const UNREAD_CELL = /\| \d/;
const NUMBER_AT_CELL_END = /(?<=[ :])(?!00)\d[\d.]*(?=$| [|(])/;

function isWeightOrVolume({ dimension }: Measurement): boolean {
  return dimension === 'mass' || dimension === 'volume';
}

/** Marks the number in "2 eggs" or "Flour: 500". */
function markUnitlessNumber(text: string, measurements: readonly Measurement[]): string {
  if (measurements[0]?.startIndex === 0) return text;
  if (LEADING_NUMBER.test(text) && !text.startsWith('00')) {
    return text.replace(LEADING_NUMBER, `$& ${UNITLESS_MARKER}`);
  }
  if (measurements.some(isWeightOrVolume)) return text;
  return text.replace(NUMBER_AT_CELL_END, `$& ${UNITLESS_MARKER}`);
}

/** Returns the one amount that "1 lb 2 oz", "700 g plus 50 g" or "2 x 7 g" stands for. */
function combinePair(
  first: Measurement,
  second: Measurement,
  text: string,
): Measurement | undefined {
  const separator = text.slice(first.endIndex, second.startIndex);
  const { startIndex } = first;
  if (first.dimension === 'unitless' && MULTIPLICATION.test(separator)) {
    return { ...second, startIndex, min: first.min * second.min, max: first.max * second.max };
  }
  const isSubunit =
    /^,? $/.test(separator) &&
    isMetric(first) === isMetric(second) &&
    first.unitId !== second.unitId &&
    second.max < first.min;
  if (first.dimension === second.dimension && (isSubunit || ADDITION.test(separator))) {
    return { ...second, startIndex, min: first.min + second.min, max: first.max + second.max };
  }
  return undefined;
}

function combineAmounts(text: string, measurements: readonly Measurement[]): Measurement[] {
  const amounts: Measurement[] = [];
  for (const measurement of measurements) {
    const { dimension, endIndex } = measurement;
    if (dimension === 'time' || dimension === 'ignored') continue;
    if (dimension === 'percent' && PROPERTY_AFTER_PERCENT.test(text.slice(endIndex))) continue;
    const previous = amounts.at(-1);
    const combined = previous && combinePair(previous, measurement, text);
    if (combined) amounts.pop();
    amounts.push(combined ?? measurement);
  }
  return amounts;
}

/** The indexes of `amounts` refer to `text`, the normalized form of `line`. */
function findAmounts(line: string): { text: string; amounts: Measurement[] } {
  const normalizedText = normalizeNumbers(line);
  const measurements = findMeasurements(normalizedText);
  const text = markUnitlessNumber(normalizedText, measurements);
  return {
    text,
    amounts: combineAmounts(text, text === normalizedText ? measurements : findMeasurements(text)),
  };
}

function removeAmounts(text: string, startIndex: number, amounts: readonly Measurement[]): string {
  const partStartIndexes = [startIndex, ...amounts.map((amount) => amount.endIndex)];
  return partStartIndexes
    .map((partStartIndex, index) => text.slice(partStartIndex, amounts[index]?.startIndex))
    .join('')
    .replace(` ${UNITLESS_MARKER}`, '')
    .replace(QUALIFIERS, '');
}

/** Returns undefined when `line` has no amount. */
export function splitAmounts(line: string): LineAmounts | undefined {
  const { text, amounts } = findAmounts(line);
  const [first, ...following] = amounts;
  if (!first) return undefined;

  const adjacent = [first];
  let { endIndex } = first;
  for (const amount of following) {
    const separator = text.slice(endIndex, amount.startIndex);
    if (hasLetter(separator.replace(QUALIFIERS, '').replace(EQUIVALENCE_WORDS, ''))) break;
    adjacent.push(amount);
    endIndex = amount.endIndex;
  }

  const textBefore = text.slice(0, first.startIndex).replace(QUALIFIERS, '');
  const afterName = following.slice(adjacent.length - 1);
  const restated = afterName.filter(
    (amount) =>
      PHRASE_END.test(text.slice(amount.endIndex)) &&
      !ANOTHER_AMOUNT_PREFIX.test(text.slice(endIndex, amount.startIndex).replace(/^.*[(,|]/, '')),
  );
  const others = afterName.filter(
    (amount) =>
      isWeightOrVolume(amount) &&
      !restated.includes(amount) &&
      !SUBSTITUTE_PREFIX.test(text.slice(0, amount.startIndex)),
  );
  return {
    equivalents: [...adjacent, ...restated],
    hasOtherAmount: UNREAD_CELL.test(textBefore) || others.length > 0,
    addition: others.find(({ startIndex }) => text.endsWith('plus ', startIndex)),
    textBefore,
    textAfter: removeAmounts(text, endIndex, restated),
  };
}
