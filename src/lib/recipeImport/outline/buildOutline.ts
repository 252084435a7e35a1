// Sorts classified lines into ingredient groups, method steps and the rest.
import type { ParsedRow } from '../ingredients/ingredientRow';
import { isCompleteDough, type RowGroup } from '../ingredients/rowGroup';
import type { ClassifiedLine } from './classifyLines';
import { findBuildWord, type GroupKind, type Heading } from './headings';
import {
  isAfterStep,
  isBuildReference,
  isEndOfBuild,
  isHeadingInContext,
  isRowLineInContext,
  isStep,
  isWrappedLine,
} from './lineContext';
import type { Cursor, Outline, ReaderState } from './readerState';

function startGroup(
  state: ReaderState,
  kind: GroupKind,
  title = '',
  location: RowGroup['location'] = 'list',
): void {
  state.group = {
    kind,
    title,
    location: state.section === 'method' ? 'method' : location,
    rows: [],
  };
  state.groups.push(state.group);
}

function addStep(state: ReaderState, cursor: Cursor): void {
  const { line } = cursor;
  const openStep = isAfterStep(state, cursor) ? state.steps.at(-1) : undefined;
  if (openStep && isWrappedLine(cursor)) openStep.text += ` ${line.text}`;
  else if (openStep && line.type === 'rows') openStep.text += `\n${line.text}`;
  else state.steps.push({ heading: state.stepHeading, text: line.text });
  state.stepHeading = undefined;
  state.lastStepLine = line;
}

function readText(state: ReaderState, cursor: Cursor): void {
  if (isBuildReference(state, cursor)) return;
  if (isStep(state, cursor)) addStep(state, cursor);
  else state.unparsedLines.push(cursor.line.sourceText);
}

function readHeading(state: ReaderState, cursor: Cursor, { kind, title }: Heading): void {
  state.isInNotes = kind === 'notes';
  // An unknown heading may be an unweighed ingredient, and no step will keep it as its title.
  const isUnparsed =
    kind === 'unknown' && (cursor.next?.type !== 'text' || state.section === 'introduction');
  if (kind === 'notes' || isUnparsed) state.unparsedLines.push(cursor.line.sourceText);

  if (kind === 'ingredients' || kind === 'method') {
    // "Ingredients" directly under "Levain" lists the levain.
    const isSubheading =
      kind === 'ingredients' &&
      cursor.previous?.type === 'heading' &&
      state.group.rows.length === 0;
    state.section = kind;
    if (isSubheading) startGroup(state, state.group.kind, state.group.title);
    else startGroup(state, 'dough');
    if (!findBuildWord(state.stepHeading ?? '')) state.stepHeading = undefined;
  } else if (kind !== 'notes') {
    startGroup(state, kind, title);
    state.stepHeading = title;
  }
}

function readRows(state: ReaderState, cursor: Cursor, rows: ParsedRow[]): void {
  const { kind, title } = state.group;
  state.isInNotes = false;
  if (state.section === 'method') addStep(state, cursor);
  else if (isEndOfBuild(state, cursor)) startGroup(state, 'dough');
  else if (isAfterStep(state, cursor) && state.group.rows.length > 0) {
    startGroup(state, kind, title, 'afterStep');
  } else if (cursor.previous?.type !== 'rows' && isCompleteDough(state.group)) {
    startGroup(state, kind, title);
  } else state.section = 'ingredients';

  state.group.rows.push(...rows);
  const buildWord = findBuildWord(state.group.title);
  // Only a build's heading also titles the step below its rows.
  if (buildWord) state.buildWords.add(buildWord);
  else state.stepHeading = undefined;
}

function readLine(state: ReaderState, cursor: Cursor): void {
  const { line } = cursor;
  if (line.type === 'name' && state.name === undefined) {
    state.name = line.value;
  } else if (line.type === 'yield' && state.yieldNote === undefined) {
    state.yieldNote = line.value;
  } else if (line.type === 'heading' && isHeadingInContext(state, cursor, line.heading)) {
    readHeading(state, cursor, line.heading);
  } else if (line.type === 'rows' && isRowLineInContext(state, cursor, line.rows)) {
    readRows(state, cursor, line.rows);
  } else if (line.type !== 'total' || state.section === 'method') {
    readText(state, cursor);
  }
}

export function buildOutline(lines: readonly ClassifiedLine[]): Outline {
  const group: RowGroup = { kind: 'dough', title: '', location: 'list', rows: [] };
  const state: ReaderState = {
    // Prose above an ingredient list is an introduction. Without a list it is the method.
    section: lines.some((line) => line.type === 'rows') ? 'introduction' : 'ingredients',
    isInNotes: false,
    group,
    groups: [group],
    steps: [],
    unparsedLines: [],
    buildWords: new Set(),
  };
  lines.forEach((line, index) =>
    readLine(state, { line, previous: lines[index - 1], next: lines[index + 1] }),
  );
  const { name, yieldNote, groups, steps, unparsedLines } = state;
  return {
    name,
    yieldNote,
    steps,
    unparsedLines,
    groups: groups.filter(({ rows }) => rows.length > 0),
  };
}
