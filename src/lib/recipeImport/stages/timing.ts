// Reads a stage's duration and fold reminders from its sentences.
import { isInRange, MAX_DURATION_MIN, REMINDER_COUNT_RANGE } from '../../limits';
import type { Stage } from '../../recipe';
import type { Review, ReviewReason } from '../importedRecipe';
import { findMeasurements } from '../text/measurements';
import { normalizeNumbers } from '../text/normalizeNumbers';
import { createWordPattern, hasWord } from '../text/words';

export interface TimeMention {
  usage: 'duration' | 'interval' | 'foldWindow' | 'reference';
  minutes: number;
  sentence: string;
  reason?: ReviewReason;
}

type Timing = Pick<Stage, 'durationMin' | 'reminderIntervalMin' | 'reminderCount'> & {
  review?: Review;
};

const OVERNIGHT_MIN = 720;
const OVERNIGHT = createWordPattern(
  'overnight|over night',
  'uber nacht',
  '(?:la|une) nuit',
  '(?:la|una) notte',
  'toda la noche',
);
const NUMBER_WORDS: Record<string, number> = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  eight: 8,
  ten: 10,
  twelve: 12,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
};
/** Not the second half of "forty-five". */
const NUMBER_WORD = new RegExp(`(?<!ty[- ])\\b(?:${Object.keys(NUMBER_WORDS).join('|')})\\b`, 'gi');
const HALF_HOUR =
  /\b(?:(?:a )?half(?: an)?[ -]hour|halbe stunde|demi-heure|mezz['’]ora|media hora)/gi;
const ONE_HOUR =
  /\b(?:(?:an|another|(?<=every))\b ?hour|eine stunde|une heure|un['’]ora|una hora)\b/gi;
const AND_A_HALF = /(\d)( hours?)? and a half( hours?)?/gi;
const INTERVAL_PREFIX = /\b(?:every|each|alle|toutes les|ogni|cada) $/i;
const INTERVAL_SUFFIX = /^ (?:intervals?|apart)/i;
const FOLD_WINDOW_PREFIX = /\b(?:first|ersten) $/i;
/** A moment or an alternative rather than the stage's length: "after 2 hours", "or up to 3 days". */
const REFERENCE_PREFIX =
  /\b(?:after|nach|après|dopo|last|(?:or|and)(?: for)? up to|or) (?:the |about )?$/i;
/** The number is only a limit or a part: "up to 24 hours", "20 + 25 min". */
const PARTIAL_PREFIX = /(?:up to|bis zu|\d plus|\d ?[x×]) $/i;
const STORAGE_WORDS = createWordPattern(
  'stored?|keeps|will keep|freeze|leftovers?|in advance|ahead',
);
const REPETITION_COUNT =
  /\b(\d{1,2}) ?(?:x\b|×|times|sets|rounds|(?:coil )?folds|stretch|mal\b|fois|volte|veces)|[x×] ?(\d)\b/i;

function replaceNumberWords(sentence: string): string {
  return sentence
    .replace(HALF_HOUR, '30 min')
    .replace(ONE_HOUR, ' 1 hour')
    .replace(NUMBER_WORD, (word) => String(NUMBER_WORDS[word.toLowerCase()]))
    .replace(AND_A_HALF, '$1.5$2$3')
    .replace(/\btwice\b/gi, '2 times')
    .replace(/ +/g, ' ');
}

function getUsage(textBefore: string, textAfter: string): TimeMention['usage'] {
  if (INTERVAL_PREFIX.test(textBefore) || INTERVAL_SUFFIX.test(textAfter)) return 'interval';
  if (FOLD_WINDOW_PREFIX.test(textBefore)) return 'foldWindow';
  return REFERENCE_PREFIX.test(textBefore) ? 'reference' : 'duration';
}

function getReviewReason(textBefore: string, isRange: boolean): ReviewReason | undefined {
  if (isRange) return 'durationRange';
  return PARTIAL_PREFIX.test(textBefore) ? 'assumedDuration' : undefined;
}

/** A range counts as its lower end, which is when the baker should first look. */
export function findTimeMentions(sentence: string): TimeMention[] {
  if (hasWord(sentence, STORAGE_WORDS)) return [];
  const text = normalizeNumbers(replaceNumberWords(sentence));
  const mentions: TimeMention[] = [];
  let previousEndIndex = 0;
  for (const { dimension, unitId, min, max, startIndex, endIndex } of findMeasurements(text)) {
    if (dimension !== 'time') continue;
    const textBefore = text.slice(previousEndIndex, startIndex);
    const previous = mentions.at(-1);
    previousEndIndex = endIndex;
    if (previous && /^ ?(?:[-–]|to|bis|à|a) ?$/.test(textBefore)) {
      // The upper end of "45 minutes to 1 hour".
      previous.reason = 'durationRange';
      mentions.push({ usage: 'reference', minutes: min, sentence });
    } else if (previous && unitId === 'min' && /^ (?:(?:and|und|et|e|y) )?$/.test(textBefore)) {
      previous.minutes += min;
    } else {
      const usage = getUsage(textBefore, text.slice(endIndex));
      mentions.push({
        usage,
        minutes: min,
        sentence,
        reason: getReviewReason(textBefore, min !== max),
      });
    }
  }
  if (hasDuration(mentions) || !hasWord(sentence, OVERNIGHT)) return mentions;
  return [
    ...mentions,
    { usage: 'duration', minutes: OVERNIGHT_MIN, sentence, reason: 'assumedDuration' },
  ];
}

export function hasDuration(mentions: readonly TimeMention[]): boolean {
  return mentions.some(({ usage }) => usage === 'duration');
}

function findLongestDuration(mentions: readonly TimeMention[]): TimeMention | undefined {
  const [longest, ...others] = mentions
    .filter(({ usage }) => usage === 'duration')
    .sort((first, second) => second.minutes - first.minutes);
  return longest && others.length > 0 ? { ...longest, reason: 'multipleDurations' } : longest;
}

function countFolds(interval: TimeMention, mentions: readonly TimeMention[]): number | undefined {
  const [, leadingCount, trailingCount] =
    REPETITION_COUNT.exec(replaceNumberWords(interval.sentence)) ?? [];
  const windowMin = mentions.find(({ usage }) => usage === 'foldWindow')?.minutes ?? 0;
  const count = Number(leadingCount ?? trailingCount ?? Math.floor(windowMin / interval.minutes));
  return isInRange(count, REMINDER_COUNT_RANGE) ? count : undefined;
}

/** Folds without a stated duration last until one interval after the last fold. */
function assumeFoldDuration(interval: TimeMention, foldCount = 1): TimeMention {
  return { ...interval, minutes: interval.minutes * (foldCount + 1), reason: 'assumedDuration' };
}

export function calculateTiming(mentions: readonly TimeMention[]): Timing {
  const interval = mentions.find(({ usage, minutes }) => usage === 'interval' && minutes >= 1);
  const reminderCount = interval && countFolds(interval, mentions);
  const duration =
    findLongestDuration(mentions) ?? (interval && assumeFoldDuration(interval, reminderCount));
  if (!duration) return { durationMin: 0 };

  const durationMin = Math.min(Math.round(duration.minutes), MAX_DURATION_MIN);
  const reason =
    duration.minutes > MAX_DURATION_MIN ? 'assumedDuration' : (duration.reason ?? interval?.reason);
  const review = reason && { reason, sourceText: duration.sentence };
  if (!interval || Math.round(interval.minutes) >= durationMin) return { durationMin, review };
  return { durationMin, review, reminderIntervalMin: Math.round(interval.minutes), reminderCount };
}
