// Splits pasted text into lines without bullets, numbering or markup.
import { flattenTables } from './tables';

export interface SourceLine {
  text: string;
  /** Like `text`, but a link keeps its address. */
  sourceText: string;
  isMarkedAsTitle: boolean;
  isMarkedAsHeading: boolean;
  isListItem: boolean;
  isAfterBlankLine: boolean;
  indentWidth: number;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE_CHARACTER = /[\0\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const NO_BREAK_SPACE = /[\u00a0\u2009\u202f]/g;
const IMAGE_OR_HTML_TAG = /!\[[^[\]]*\]\([^()]*\)|<\/?[a-z]+(?: [^<>]*)?\/?>/gi;
const LINK = /\[([^[\]]*)\]\(([^()]*)\)/g;
const EMPHASIS_OR_ESCAPE = /[*`]|\b_{1,2}|_{1,2}\b|\\(?=[().])/g;
const HEADING_MARKER = /^#{1,6} ?/;
const BOLD_LINE = /^\*\*[^*\d]+\*\*:?$/;
/** Up to four bullets, checkboxes or emoji. */
const BULLETS =
  /^(?:(?:[-–—+>•·‣⁃■-◿☐-☒✓]|\ufe0f|\p{Extended_Pictographic}|\* |\[[ x]?\]) ?){1,4}(?:\| )?/u;
/** "1.", "2)" or "Step 3:". */
const STEP_NUMBER =
  /^(?:(?:step|schritt|étape|pass?o) \d{1,2}\b ?[-–.:)]?|\d{1,2}[.)](?!\d))(?: \|)?/i;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function parseSourceLine(rawLine: string, isAfterBlankLine: boolean): SourceLine {
  const line = rawLine.replace(IMAGE_OR_HTML_TAG, ' ').replace(/\s+/g, ' ').trim();
  const content = line
    .replace(HEADING_MARKER, '')
    .replace(BULLETS, '')
    .replace(EMPHASIS_OR_ESCAPE, '')
    .replace(STEP_NUMBER, '')
    .trim();
  return {
    text: content.replace(LINK, '$1'),
    sourceText: content.replace(LINK, '$1 ($2)'),
    isMarkedAsTitle: line.startsWith('# '),
    isMarkedAsHeading: HEADING_MARKER.test(line) || BOLD_LINE.test(line),
    isListItem: BULLETS.test(line) || STEP_NUMBER.test(line),
    isAfterBlankLine,
    indentWidth: rawLine.length - rawLine.trimStart().length,
  };
}

/** Omits blank lines and those that hold only rules or markup. */
export function splitSourceLines(text: string): SourceLine[] {
  const rawLines = flattenTables(
    text
      .normalize('NFC')
      .replace(INVISIBLE_CHARACTER, '')
      .replace(NO_BREAK_SPACE, ' ')
      .split(LINE_BREAK),
  );
  return rawLines
    .map((rawLine, index) => parseSourceLine(rawLine, rawLines[index - 1]?.trim() === ''))
    .filter((line) => LETTER_OR_DIGIT.test(line.sourceText));
}
