// Groups the sentences of the method into stages, each with at most one timer.
import type { ImportedStage } from '../importedRecipe';
import { describesPrefermentBuild } from '../outline/headings';
import { MAX_MEASURED_LENGTH } from '../text/measurements';
import { formatName, removeParentheses } from '../text/words';
import { type Activity, findActivity, STAGE_KIND_BY_ACTIVITY } from './activities';
import { MIN_PREFERMENT_DURATION_MIN } from './prefermentStages';
import { findTimeMentions, hasDuration, type TimeMention } from './timeMentions';
import { calculateTiming } from './timing';

/** A paragraph or list item of the method. */
export interface Step {
  /** Set on the first step under a heading. */
  heading?: string;
  text: string;
}

interface Segment {
  title?: string;
  text: string;
  activity?: Activity;
  isTimed: boolean;
  mentions: TimeMention[];
}

/** After the punctuation that ends a sentence, and before a word such as "then" that starts a further action. */
const SENTENCE_BOUNDARY =
  /(?<=[.!?]) (?=\(?\p{Lu})|(?<=[,;]) (?=(?:and )?(?:then|remove|uncover|reduce|dann|puis|poi|luego) )/u;
const MEASURABLE_CHUNK = new RegExp(
  `[^]{1,${MAX_MEASURED_LENGTH}}(?: |$)|[^]{1,${MAX_MEASURED_LENGTH}}`,
  'gu',
);
/** "Bulk rise: leave the dough…" */
const STEP_LABEL = /^([^\d:.,][^:.,]{1,29}?) ?(?::| [-–—]) (?=\S)/;

function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) => [...sentence.matchAll(MEASURABLE_CHUNK)])
    .map(([chunk]) => chunk.trim());
}

function parseSentence(text: string): Segment {
  const mentions = findTimeMentions(text);
  return { text, mentions, activity: findActivity(text), isTimed: hasDuration(mentions) };
}

/** The timed segment names the activity, except that a rest does not rename what it follows. */
function appendSegment(target: Segment, segment: Segment, separator: string): void {
  const isDecisive = segment.isTimed && !target.isTimed && segment.activity !== 'rest';
  target.activity = isDecisive
    ? (segment.activity ?? target.activity)
    : (target.activity ?? segment.activity);
  target.text += separator + segment.text;
  target.isTimed ||= segment.isTimed;
  target.mentions.push(...segment.mentions);
}

function mergeSegments(
  segments: readonly Segment[],
  separator: string,
  shouldMerge: (previous: Segment, next: Segment) => boolean,
): Segment[] {
  const merged: Segment[] = [];
  for (const segment of segments) {
    const previous = merged.at(-1);
    if (previous && shouldMerge(previous, segment)) appendSegment(previous, segment, separator);
    else merged.push(segment);
  }
  return merged;
}

/** A step is split where a second timed action starts. */
function splitStep({ heading, text }: Step): Segment[] {
  const title = heading ?? STEP_LABEL.exec(text)?.[1];
  const segments = mergeSegments(
    splitSentences(heading ? text : text.replace(STEP_LABEL, '')).map(parseSentence),
    ' ',
    (previous, next) =>
      !previous.isTimed || !next.isTimed || !(next.activity || /^\p{Ll}/u.test(next.text)),
  );
  return segments.map((segment, index) =>
    index === 0
      ? { ...segment, title, activity: findActivity(title ?? '') ?? segment.activity }
      : { ...segment, activity: segment.activity ?? segments[index - 1]?.activity },
  );
}

function isLongWait({ mentions }: Segment): boolean {
  return hasDuration(mentions.filter(({ minutes }) => minutes >= MIN_PREFERMENT_DURATION_MIN));
}

function isSameStage(previous: Segment, next: Segment): boolean {
  if (next.title !== undefined) return false;
  const isPrefermentWait =
    isLongWait(next) &&
    !isLongWait(previous) &&
    describesPrefermentBuild(previous.title ?? previous.text);
  if (isPrefermentWait) return true;
  if (previous.isTimed && next.isTimed) return false;
  const isWaitAfterAction = !previous.isTimed && next.activity === 'rest';
  return (
    isWaitAfterAction || !previous.activity || !next.activity || previous.activity === next.activity
  );
}

/** Recipes call both rises a rise; the one after the bulk rise and shaping is the proof. */
function findProofStartIndex(segments: readonly Segment[]): number {
  const bulkIndex = segments.findIndex(
    ({ activity }) => activity === 'bulk' || activity === 'chill',
  );
  const shapeIndex = segments.findIndex(
    ({ text }, index) =>
      index > bulkIndex &&
      text.split(/[,.]| and /).some((clause) => findActivity(clause) === 'shape'),
  );
  return shapeIndex === -1 ? Infinity : shapeIndex;
}

export function buildMethodStages(steps: readonly Step[]): ImportedStage[] {
  const segments = mergeSegments(steps.flatMap(splitStep), '\n', isSameStage);
  const proofStartIndex = findProofStartIndex(segments);
  return segments.map(({ title = '', text, mentions, ...segment }, index) => {
    const activity =
      segment.activity === 'bulk' && index >= proofStartIndex ? 'proof' : segment.activity;
    // The time in a title that heads several stages is their total.
    const hasSubstages = index + 1 < segments.length && !segments[index + 1]?.title;
    const titleMentions = hasDuration(mentions) || hasSubstages ? [] : findTimeMentions(title);
    return {
      id: `stage-${index + 1}`,
      kind: activity ? STAGE_KIND_BY_ACTIVITY[activity] : 'other',
      activity,
      title: formatName(removeParentheses(title)),
      instructions: text.charAt(0).toUpperCase() + text.slice(1),
      ...calculateTiming(text, [...titleMentions, ...mentions]),
    };
  });
}
