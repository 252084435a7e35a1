// Derives a stage's duration and fold reminders from its times and its text.
import { isInRange, MAX_DURATION_MIN, REMINDER_COUNT_RANGE } from '../../limits';
import type { Stage } from '../../recipe';
import type { Review } from '../importedRecipe';
import { normalizeTimes, type TimeMention } from './timeMentions';

type Timing = Pick<Stage, 'durationMin' | 'reminderIntervalMin' | 'reminderCount'> & {
  review?: Review;
};

const DEFAULT_FOLD_INTERVAL_MIN = 30;
const MAX_FOLD_INTERVAL_MIN = 45;
const FOLD_WORD = /fold|s&f|falten|rabat|pieghe|pliegue/i;
const SET_COUNT = /\b([1-9]) (?:sets|rounds|series|giri)\b/i;
const REPEAT_COUNT = /\brepeat\D{0,40}([1-9]) (more )?times/i;
/** More than six folds are the movements of one set. */
const FOLD_COUNT = /\b([1-6]) (?:x )?(?:(?:coil )?folds|stretch|s&f|rabats|pieghe|pliegues)/i;
/** Counts sets only beside an interval: "fold the dough 4 times" is otherwise one set. */
const TIMES_COUNT = /\b(\d{1,2}) ?(?:x\b|×|times|mal\b|fois|volte|veces)|[x×] ?(\d)\b/i;

function findMention(
  mentions: readonly TimeMention[],
  usage: TimeMention['usage'],
): TimeMention | undefined {
  return mentions.find((mention) => mention.usage === usage && mention.minutes >= 1);
}

function findLongestDuration(mentions: readonly TimeMention[]): TimeMention | undefined {
  const [longest, ...others] = mentions
    .filter(({ usage }) => usage === 'duration')
    .sort((first, second) => second.minutes - first.minutes);
  return longest && others.length > 0 ? { ...longest, reason: 'multipleDurations' } : longest;
}

/** "4 sets of folds", "4 coil folds" and "fold, then repeat 3 more times" all give 4. */
function parseFoldCount(text: string): number | undefined {
  if (!FOLD_WORD.test(text)) return undefined;
  const digits = normalizeTimes(text);
  const [, count, more] =
    SET_COUNT.exec(digits) ?? REPEAT_COUNT.exec(digits) ?? FOLD_COUNT.exec(digits) ?? [];
  if (count === undefined) return undefined;
  return more ? Number(count) + 1 : Number(count);
}

function countIntervals(interval: TimeMention, windowMin = 0): number | undefined {
  const [, leadingCount, trailingCount] = TIMES_COUNT.exec(normalizeTimes(interval.sentence)) ?? [];
  const count = Number(leadingCount ?? trailingCount ?? Math.floor(windowMin / interval.minutes));
  return isInRange(count, REMINDER_COUNT_RANGE) ? count : undefined;
}

/** Spreads the folds over their window, or takes a short rest as the time between them. */
function addAssumedInterval(
  mentions: readonly TimeMention[],
  foldCount: number,
  sentence: string,
): TimeMention[] {
  const window = findMention(mentions, 'foldWindow');
  const rest = mentions.find(
    ({ usage, minutes }) => usage === 'duration' && minutes <= MAX_FOLD_INTERVAL_MIN,
  );
  const minutes = window
    ? window.minutes / foldCount
    : (rest?.minutes ?? DEFAULT_FOLD_INTERVAL_MIN);
  return [
    ...mentions.filter((mention) => mention !== rest),
    { usage: 'interval', minutes, sentence, reason: 'assumedInterval' },
  ];
}

/** Folds without a stated duration last until one interval after the last fold. */
function assumeFoldDuration(interval: TimeMention, foldCount = 1): TimeMention {
  return { ...interval, minutes: interval.minutes * (foldCount + 1), reason: 'assumedDuration' };
}

function buildTiming(mentions: readonly TimeMention[], foldCount: number | undefined): Timing {
  const interval = findMention(mentions, 'interval');
  const reminderCount =
    foldCount ??
    (interval && countIntervals(interval, findMention(mentions, 'foldWindow')?.minutes));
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

/** `mentions` are the times found in `text`. */
export function calculateTiming(text: string, mentions: readonly TimeMention[]): Timing {
  const foldCount = parseFoldCount(text);
  const isIntervalMissing =
    foldCount !== undefined && foldCount > 1 && !findMention(mentions, 'interval');
  return buildTiming(
    isIntervalMissing ? addAssumedInterval(mentions, foldCount, text) : mentions,
    foldCount,
  );
}
