// Finds the times in one sentence of the method, and what each of them is for.
import type { ReviewReason } from '../importedRecipe';
import { findMeasurements } from '../text/measurements';
import { normalizeNumbers } from '../text/normalizeNumbers';
import { replaceNumberWords } from '../text/numberWords';
import { createWordPattern, hasWord } from '../text/words';

export interface TimeMention {
  usage: 'duration' | 'interval' | 'foldWindow' | 'reference';
  minutes: number;
  sentence: string;
  reason?: ReviewReason;
}

const OVERNIGHT_MIN = 720;
const OVERNIGHT_WORDS = createWordPattern(
  'overnight|over night',
  'uber nacht',
  '(?:la|une) nuit',
  '(?:la|una) notte',
  'toda la noche',
);
const STORAGE_WORDS = createWordPattern(
  'stored?(?!.* warm)|keeps|will keep|freeze|leftovers?|in advance|ahead',
);
const INTERVAL_PREFIX = /\b(?:every|each|intervals of|alle|toutes les|ogni|cada) $/i;
const INTERVAL_SUFFIX = /^ (?:rests? )?(?:intervals?|apart|(?:in )?between(?! \d)|after each)/i;
const FOLD_WINDOW_PREFIX = /\b(?:first|ersten) $/i;
/** A moment or an alternative rather than the stage's length: "after 2 hours", "or up to 3 days". */
const REFERENCE_PREFIX =
  /\b(?:after|nach|après|dopo|last|(?:or|and)(?: for)? up to|or) (?:the |about )?$/i;
/** The number is only a limit or a part: "up to 24 hours", "20 + 25 min". */
const PARTIAL_PREFIX = /(?:up to|bis zu|\d plus|\d ?[x×]) $/i;
/** Between the times of "45 minutes to 1 hour". */
const RANGE_SEPARATOR = /^ ?(?:[-–]|to|bis|à|a) ?$/;
/** Between the times of "1 hour and 15 minutes". */
const SUM_SEPARATOR = /^ (?:(?:and|und|et|e|y) )?$/;
const TIME_LIST = /\b(?:at|after|nach) (\d{2,3}(?:(?:,|,? and| und) \d{2,3})+) ?min\w*/gi;

/** "at 30, 60 and 90 minutes" becomes "3 times every 30 min". Uneven times stay as they are. */
function replaceTimeList(phrase: string, list: string): string {
  const intervalMin = parseInt(list, 10);
  const times = list.split(/\D+/).map(Number);
  const isRegular = times.every((minutes, index) => minutes === intervalMin * (index + 1));
  return isRegular ? `${times.length} times every ${intervalMin} min` : phrase;
}

export function normalizeTimes(text: string): string {
  return replaceNumberWords(text).replace(TIME_LIST, replaceTimeList);
}

export function hasDuration(mentions: readonly TimeMention[]): boolean {
  return mentions.some(({ usage }) => usage === 'duration');
}

function getUsage(
  textBefore: string,
  textAfter: string,
  earlierMentions: readonly TimeMention[],
): TimeMention['usage'] {
  if (INTERVAL_PREFIX.test(textBefore) || INTERVAL_SUFFIX.test(textAfter)) return 'interval';
  // The last time in "6 hours, folding every 30 minutes for 2 hours".
  const isIntervalLimit =
    textBefore === ' for ' &&
    earlierMentions.at(-1)?.usage === 'interval' &&
    hasDuration(earlierMentions);
  if (isIntervalLimit || FOLD_WINDOW_PREFIX.test(textBefore)) return 'foldWindow';
  return REFERENCE_PREFIX.test(textBefore) ? 'reference' : 'duration';
}

function getReviewReason(textBefore: string, isRange: boolean): ReviewReason | undefined {
  if (isRange) return 'durationRange';
  return PARTIAL_PREFIX.test(textBefore) ? 'assumedDuration' : undefined;
}

/** A range counts as its lower end, which is when the baker should first look. */
export function findTimeMentions(sentence: string): TimeMention[] {
  if (hasWord(sentence, STORAGE_WORDS)) return [];
  const text = normalizeNumbers(normalizeTimes(sentence));
  const mentions: TimeMention[] = [];
  let previousEndIndex = 0;
  for (const { dimension, unitId, min, max, startIndex, endIndex } of findMeasurements(text)) {
    if (dimension !== 'time') continue;
    const textBefore = text.slice(previousEndIndex, startIndex);
    const previous = mentions.at(-1);
    previousEndIndex = endIndex;
    if (previous && RANGE_SEPARATOR.test(textBefore)) {
      previous.reason = 'durationRange';
      mentions.push({ usage: 'reference', minutes: min, sentence });
    } else if (previous && unitId === 'min' && SUM_SEPARATOR.test(textBefore)) {
      previous.minutes += min;
    } else {
      mentions.push({
        usage: getUsage(textBefore, text.slice(endIndex), mentions),
        minutes: min,
        sentence,
        reason: getReviewReason(textBefore, min !== max),
      });
    }
  }
  if (hasDuration(mentions) || !hasWord(sentence, OVERNIGHT_WORDS)) return mentions;
  return [
    ...mentions,
    { usage: 'duration', minutes: OVERNIGHT_MIN, sentence, reason: 'assumedDuration' },
  ];
}
