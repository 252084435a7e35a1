// Reclassifies the lines that look like part of the formula but, given their position, are not.
import { ALTERNATIVE_PREFIX } from '../ingredients/ingredientLine';
import type { ParsedRow } from '../ingredients/ingredientRow';
import { hasFlourAndSalt, isSameWeight, sumGrams } from '../ingredients/rowGroup';
import type { ClassifiedLine } from './classifyLines';
import { type Heading, isBuildKind } from './headings';

/** Unit switches and scale buttons can stand between a heading and its first row. */
const MAX_LOOKAHEAD_LINE_COUNT = 8;

function listLineRows(lines: readonly ClassifiedLine[]): ParsedRow[] {
  return lines.flatMap((line) => (line.type === 'rows' ? line.rows : []));
}

function getNextLines(lines: readonly ClassifiedLine[], index: number): ClassifiedLine[] {
  return lines.slice(index + 1, index + 1 + MAX_LOOKAHEAD_LINE_COUNT);
}

function isHeading(line: ClassifiedLine, kind: Heading['kind']): boolean {
  return line.type === 'heading' && line.heading.kind === kind;
}

/** Counts the lines above the "Ingredients" heading, provided that the whole formula is below it. */
function countIntroductionLines(lines: readonly ClassifiedLine[]): number {
  const headingIndex = lines.findIndex(
    (line, index) =>
      isHeading(line, 'ingredients') && listLineRows(getNextLines(lines, index)).length > 1,
  );
  if (headingIndex === -1) return 0;
  const hasBuildAbove = lines
    .slice(0, headingIndex)
    .some(
      (line, index) =>
        line.type === 'heading' &&
        isBuildKind(line.heading.kind) &&
        listLineRows(getNextLines(lines, index)).length > 1,
    );
  return !hasBuildAbove && hasFlourAndSalt(listLineRows(lines.slice(headingIndex)))
    ? headingIndex
    : 0;
}

/** A web page's introduction has amounts, nutrition facts and often a copy of the method. */
export function ignoreIntroduction(lines: readonly ClassifiedLine[]): ClassifiedLine[] {
  const lineCount = countIntroductionLines(lines);
  const hasMethodBelow = lines.slice(lineCount).some((line) => isHeading(line, 'method'));
  return lines.map((line, index) => {
    const isStructural = line.type === 'rows' || (line.type === 'heading' && hasMethodBelow);
    return index < lineCount && isStructural ? { ...line, type: 'ignored' } : line;
  });
}

/** "1000 g flour" above an indented "900 g white flour" and "100 g rye". */
function isSumOfIndentedRows(line: ClassifiedLine, nextLines: readonly ClassifiedLine[]): boolean {
  const endIndex = nextLines.findIndex((next) => next.indentWidth <= line.indentWidth);
  const indentedRows = listLineRows(endIndex === -1 ? nextLines : nextLines.slice(0, endIndex));
  return (
    indentedRows.length > 1 &&
    indentedRows.every(({ role }) => role !== 'salt') &&
    isSameWeight(sumGrams(listLineRows([line])), sumGrams(indentedRows))
  );
}

/** The "or" is at the start of `line`, or alone on the line above it. */
function isAlternative(line: ClassifiedLine, previous: ClassifiedLine | undefined): boolean {
  return (
    ALTERNATIVE_PREFIX.test(line.text) ||
    previous?.sourceText.replace(ALTERNATIVE_PREFIX, '') === ''
  );
}

export function ignoreRedundantRows(lines: readonly ClassifiedLine[]): ClassifiedLine[] {
  return lines.map((line, index) => {
    const isRedundant =
      line.type === 'rows' &&
      (isAlternative(line, lines[index - 1]) ||
        isSumOfIndentedRows(line, getNextLines(lines, index)));
    return isRedundant ? { ...line, type: 'ignored' } : line;
  });
}
