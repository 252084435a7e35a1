// What a line means, given the lines around it and the section that it is in.
import type { ParsedRow } from '../ingredients/ingredientRow';
import { isCompleteDough } from '../ingredients/rowGroup';
import { findActivity } from '../stages/activities';
import { countWords, removeParentheses } from '../text/words';
import { isInstruction } from './classifyLines';
import { findBuildWord, type Heading, isBuildKind } from './headings';
import type { Cursor, ReaderState } from './readerState';

const MAX_REFERENCE_WORD_COUNT = 7;
const SENTENCE_START = /^\p{Lu}\p{Ll}/u;
const SENTENCE_END = /[.!?:)]$/;
/** A shorter line is a list entry or ends where its author ended it. */
const MIN_PROSE_LINE_LENGTH = 45;

export function isAfterStep({ lastStepLine }: ReaderState, { previous }: Cursor): boolean {
  return previous !== undefined && previous === lastStepLine;
}

/** False throughout text that has a blank line after every line. */
function isParagraphStart({ line, previous }: Cursor): boolean {
  return line.isAfterBlankLine && !previous?.isAfterBlankLine;
}

export function isWrappedLine({ line, previous }: Cursor): boolean {
  const isSentenceOpen =
    previous !== undefined &&
    previous.text.length >= MIN_PROSE_LINE_LENGTH &&
    !SENTENCE_END.test(previous.text);
  return (
    isSentenceOpen && !line.isListItem && !line.isAfterBlankLine && !SENTENCE_START.test(line.text)
  );
}

/** "All of the levain" in the final dough. */
export function isBuildReference(state: ReaderState, { line }: Cursor): boolean {
  const text = removeParentheses(line.text);
  if (state.section !== 'ingredients' || countWords(text) > MAX_REFERENCE_WORD_COUNT) return false;
  return (
    !isInstruction(line) &&
    !/\d|half/i.test(text) &&
    state.buildWords.has(findBuildWord(text) ?? '')
  );
}

/** The final dough can follow a build without a heading of its own. */
export function isEndOfBuild(state: ReaderState, cursor: Cursor): boolean {
  const { kind, rows } = state.group;
  return (
    isBuildKind(kind) && rows.length > 1 && (isParagraphStart(cursor) || isAfterStep(state, cursor))
  );
}

export function isStep(state: ReaderState, cursor: Cursor): boolean {
  const { line, previous, next } = cursor;
  if (state.isInNotes || state.section === 'introduction' || line.type === 'ignored') return false;
  if (state.section === 'method' || isInstruction(line) || isAfterStep(state, cursor)) return true;
  const isInList = next?.type === 'rows' || (previous?.type === 'rows' && !line.isAfterBlankLine);
  return !isInList && (state.steps.length > 0 || findActivity(line.text) !== undefined);
}

/** A short plain line is a heading only where the lines around it bear that out. */
export function isHeadingInContext(
  state: ReaderState,
  cursor: Cursor,
  { kind, title, isExplicit }: Heading,
): boolean {
  const { line, next } = cursor;
  if (!next || (!isExplicit && isInstruction(line))) return false;
  if (kind === 'ingredients' || kind === 'notes') return true;
  if (kind === 'method') return isExplicit || state.section !== 'method';
  if (state.isInNotes && kind === 'unknown' && !findActivity(title)) return false;
  if (isExplicit) return true;
  if (state.section === 'method') return next.type !== 'heading';
  return kind === 'dough' || (next.type === 'rows' && !isBuildReference(state, cursor));
}

/** Above the list, an amount in a sentence or in a single unknown row describes the recipe. */
function isIntroductoryRemark(
  state: ReaderState,
  { line, next }: Cursor,
  rows: ParsedRow[],
): boolean {
  if (state.section !== 'introduction' || rows.length > 1) return false;
  const isSentence =
    !line.isListItem && line.text.length >= MIN_PROSE_LINE_LENGTH && /[.!]$/.test(line.text);
  return (
    isSentence || (next !== undefined && next.type !== 'rows' && rows.some((row) => !row.entry))
  );
}

/** A step can start with an amount: "300 g Mehl mit dem Wasser verkneten und…". */
function isParagraphAfterList({ group }: ReaderState, cursor: Cursor): boolean {
  const { isListItem, text } = cursor.line;
  return (
    isParagraphStart(cursor) &&
    !isListItem &&
    text.length >= MIN_PROSE_LINE_LENGTH &&
    isCompleteDough(group)
  );
}

export function isRowLineInContext(state: ReaderState, cursor: Cursor, rows: ParsedRow[]): boolean {
  // Notes above the list end where the list starts.
  const isListStart = state.section === 'introduction' && cursor.next?.type === 'rows';
  return (
    (!state.isInNotes || isListStart) &&
    !isIntroductoryRemark(state, cursor, rows) &&
    !isParagraphAfterList(state, cursor)
  );
}
