// Decides what each line is, as far as the line itself and its position show.
import { MAX_NAME_LENGTH } from '../../limits';
import { parseIngredientRow } from '../ingredients/ingredientLine';
import type { ParsedRow } from '../ingredients/ingredientRow';
import { findActivity, hasInstructionVerb } from '../stages/activities';
import type { SourceLine } from '../text/sourceLines';
import {
  countWords,
  createWordPattern,
  hasWord,
  removeParentheses,
  startsWithWord,
} from '../text/words';
import { type Heading, parseHeading } from './headings';
import { joinStandaloneAmounts } from './standaloneAmounts';

/** A `total` line is dropped, and an `ignored` line is kept in `unparsedLines`. */
export type ClassifiedLine = SourceLine &
  (
    | { type: 'name' | 'yield'; value: string }
    | { type: 'heading'; heading: Heading }
    | { type: 'rows'; rows: ParsedRow[] }
    | { type: 'total' | 'ignored' | 'text' }
  );

const NAME_FIELD = /^(?:title|name|recipe): ?["']?(.+?)["']?$/i;
const YIELD_FIELD = /^(?:makes|yields?|ergibt)\b:? (.{1,80}?)\.?$/i;
/** "Prep time: 20 min", "Protein 8 g", "Serves 4". */
const METADATA_LABELS = createWordPattern(
  '(?:prep|preparation|cook|cooking|bake|baking|rest|resting|rise|rising|total|active) time|(?:prep|cook) \\d+',
  'serves|servings?|source|quelle|fonte|fuente|https?|calories|carbohydrates|carbs|protein|(?:total |saturated )?fat \\d+g?|fib(?:er|re)|sodium',
  'cook mode|prevent your screen|(?:skip|jump) to|(?:print|pin|save) recipe',
);
/** Names a sum or a portion rather than an ingredient. */
const TOTAL_WORDS = createWordPattern(
  '(?:sub)?totals?|sum',
  'gesamt(?:gewicht|menge|mehl|teig)?|summe',
  'totale',
);
const PORTION_WORDS = createWordPattern(
  '^dough$|weight|each|balls?|loaf|loaves|pieces|portions?|pizzas|tin',
  'teiggewicht|teiglinge?',
  'patons?',
  'panetti',
);
/** "Levain: 20 g starter, 60 g flour" */
const LABELLED_LIST = /^([^:\d]{1,40}:) (.+)$/;

function splitLabelledList(line: SourceLine): SourceLine[] {
  const [, label, list] = LABELLED_LIST.exec(line.text) ?? [];
  if (!label || !list) return [line];
  const labelLine = { ...line, text: label, sourceText: label };
  const rows = parseIngredientRow(list);
  const isList = rows.length > 1 && rows.every((row) => row.entry);
  return isList
    ? [labelLine, { ...line, text: list, sourceText: list, isAfterBlankLine: false }]
    : [line];
}

function classifyRows(line: SourceLine, rows: ParsedRow[]): ClassifiedLine {
  const text = removeParentheses(line.text);
  const isKnownIngredient = rows.some((row) => row.entry);
  // "Total flour" repeats other rows, but is kept as text in case there are none.
  if (hasWord(text.replace(/\d.*/, ''), TOTAL_WORDS)) {
    return { ...line, type: isKnownIngredient ? 'ignored' : 'total' };
  }
  if (!isKnownIngredient && hasWord(text, TOTAL_WORDS)) return { ...line, type: 'total' };
  if (!isKnownIngredient && rows.some((row) => hasWord(row.name, PORTION_WORDS))) {
    return { ...line, type: 'text' };
  }
  return { ...line, type: 'rows', rows };
}

function classifyLine(line: SourceLine): ClassifiedLine {
  const name = NAME_FIELD.exec(line.text)?.[1];
  if (name) return { ...line, type: 'name', value: name };
  const yieldNote = YIELD_FIELD.exec(line.text)?.[1];
  if (yieldNote) return { ...line, type: 'yield', value: yieldNote };

  const heading = parseHeading(line);
  if (heading?.isExplicit) return { ...line, type: 'heading', heading };
  if (startsWithWord(line.text, METADATA_LABELS)) return { ...line, type: 'ignored' };
  const rows = parseIngredientRow(line.text);
  if (rows.length > 0) return classifyRows(line, rows);
  return heading ? { ...line, type: 'heading', heading } : { ...line, type: 'text' };
}

export function isInstruction(line: SourceLine): boolean {
  const text = removeParentheses(line.text);
  const isSentence = /[.!:]$|\d/.test(text) || countWords(text) > 7;
  return hasInstructionVerb(text) || (isSentence && findActivity(text) !== undefined);
}

function canBeName(line: ClassifiedLine): boolean {
  if (line.type === 'heading') {
    const { kind, title, isKeywordOnly } = line.heading;
    const isSectionTitle = isKeywordOnly || title !== line.text || kind === 'ingredients';
    return kind === 'unknown' || (kind === 'dough' && title === line.text) || !isSectionTitle;
  }
  return (
    line.type === 'text' &&
    line.text.length <= MAX_NAME_LENGTH &&
    !/^[a-z_]+: |\.$/.test(line.text) &&
    !isInstruction(line)
  );
}

/** Without a "Title:" field, the name is the Markdown title, else the first short line. */
function findNameLine(lines: readonly ClassifiedLine[]): ClassifiedLine | undefined {
  if (lines.some((line) => line.type === 'name')) return undefined;
  const titleLine = lines.find((line) => line.type === 'rows' || line.isMarkedAsTitle);
  if (titleLine?.type === 'heading' && !titleLine.heading.isKeywordOnly && canBeName(titleLine)) {
    return titleLine;
  }
  const firstLine = lines.find(
    (line) => line.type === 'rows' || line.type === 'heading' || canBeName(line),
  );
  return firstLine && canBeName(firstLine) ? firstLine : undefined;
}

export function classifyLines(sourceLines: readonly SourceLine[]): ClassifiedLine[] {
  const lines = joinStandaloneAmounts(sourceLines).flatMap(splitLabelledList).map(classifyLine);
  const nameLine = findNameLine(lines);
  return lines.map((line) =>
    line === nameLine ? { ...line, type: 'name', value: line.text.replace(/:$/, '') } : line,
  );
}
