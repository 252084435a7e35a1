// Groups the sentences of the method into stages, each with at most one timer.
import type { ImportedStage } from '../importedRecipe';
import { describesPrefermentBuild } from '../outline/headings';
import { MAX_MEASURED_LENGTH } from '../text/measurements';
import { formatName } from '../text/words';
import { type Activity, findActivity, STAGE_KIND_BY_ACTIVITY } from './activities';
import { MIN_PREFERMENT_DURATION_MIN } from './prefermentStages';
import { calculateTiming, findTimeMentions, hasDuration, type TimeMention } from './timing';

/** A paragraph or list item of the method. */
export interface Step {
  /** Set on the first step under a heading. */
  heading?: string;
  text: string;
}

interface Passage {
  title?: string;
  text: string;
  activity?: Activity;
  isTimed: boolean;
  mentions: TimeMention[];
}

/** After the punctuation that ends a sentence, and before the "then" that starts a further action. */
const SENTENCE_BOUNDARY =
  /(?<=[.!?]) (?=\p{Lu})|(?<=[,;]) (?=(?:and )?(?:then|dann|puis|poi|luego) )/u;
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

function readSentence(text: string): Passage {
  const mentions = findTimeMentions(text);
  return { text, mentions, activity: findActivity(text), isTimed: hasDuration(mentions) };
}

/** The timed passage names the activity, except that a rest does not rename what it follows. */
function appendPassage(target: Passage, passage: Passage, separator: string): void {
  const isDecisive = passage.isTimed && !target.isTimed && passage.activity !== 'rest';
  target.activity = isDecisive
    ? (passage.activity ?? target.activity)
    : (target.activity ?? passage.activity);
  target.text += separator + passage.text;
  target.isTimed ||= passage.isTimed;
  target.mentions.push(...passage.mentions);
}

function mergePassages(
  passages: readonly Passage[],
  separator: string,
  shouldMerge: (previous: Passage, next: Passage) => boolean,
): Passage[] {
  const merged: Passage[] = [];
  for (const passage of passages) {
    const previous = merged.at(-1);
    if (previous && shouldMerge(previous, passage)) appendPassage(previous, passage, separator);
    else merged.push(passage);
  }
  return merged;
}

/** A step is split where a second timed action starts. */
function splitStep({ heading, text }: Step): Passage[] {
  const title = heading ?? STEP_LABEL.exec(text)?.[1];
  const passages = mergePassages(
    splitSentences(heading ? text : text.replace(STEP_LABEL, '')).map(readSentence),
    ' ',
    (previous, next) =>
      !previous.isTimed || !next.isTimed || !(next.activity || /^\p{Ll}/u.test(next.text)),
  );
  return passages.map((passage, index) =>
    index === 0
      ? { ...passage, title, activity: findActivity(title ?? '') ?? passage.activity }
      : { ...passage, activity: passage.activity ?? passages[index - 1]?.activity },
  );
}

function isLongWait({ isTimed, mentions }: Passage): boolean {
  return isTimed && calculateTiming(mentions).durationMin >= MIN_PREFERMENT_DURATION_MIN;
}

function isSameStage(previous: Passage, next: Passage): boolean {
  if (next.title !== undefined) return false;
  const isRipening =
    isLongWait(next) &&
    !isLongWait(previous) &&
    describesPrefermentBuild(previous.title ?? previous.text);
  if (isRipening) return true;
  if (previous.isTimed && next.isTimed) return false;
  const isWaitAfterAction = !previous.isTimed && next.activity === 'rest';
  return (
    isWaitAfterAction || !previous.activity || !next.activity || previous.activity === next.activity
  );
}

/** Recipes call both rises a rise; the one after the bulk rise and shaping is the proof. */
function findProofStartIndex(passages: readonly Passage[]): number {
  const bulkIndex = passages.findIndex(
    ({ activity }) => activity === 'bulk' || activity === 'chill',
  );
  const shapeIndex = passages.findIndex(
    ({ text }, index) =>
      index > bulkIndex &&
      text.split(/[,.]| and /).some((clause) => findActivity(clause) === 'shape'),
  );
  return shapeIndex === -1 ? Infinity : shapeIndex;
}

export function buildMethodStages(steps: readonly Step[]): ImportedStage[] {
  const passages = mergePassages(steps.flatMap(splitStep), '\n', isSameStage);
  const proofStartIndex = findProofStartIndex(passages);
  return passages.map(({ title = '', text, mentions, ...passage }, index) => {
    const activity =
      passage.activity === 'bulk' && index >= proofStartIndex ? 'proof' : passage.activity;
    return {
      id: `stage-${index + 1}`,
      kind: activity ? STAGE_KIND_BY_ACTIVITY[activity] : 'other',
      activity,
      title: formatName(title),
      instructions: text.charAt(0).toUpperCase() + text.slice(1),
      ...calculateTiming(
        hasDuration(mentions) ? mentions : [...findTimeMentions(title), ...mentions],
      ),
    };
  });
}
