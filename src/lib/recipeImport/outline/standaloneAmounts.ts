// Text copied from a web page often has each amount on a line of its own.
import { findCatalogEntry } from '../../ingredientCatalog';
import type { SourceLine } from '../text/sourceLines';
import { startsSection } from './headings';

const STANDALONE_AMOUNT = /^[\d.,/¼-¾⅐-⅞ -]{1,12}(?:k?g|gr|grams?|ml|oz|tsp|tbsp|cups?)\.?$/i;

function isStandaloneAmount(line: SourceLine | undefined): line is SourceLine {
  return line !== undefined && STANDALONE_AMOUNT.test(line.text);
}

function canTakeAmount(line: SourceLine | undefined): boolean {
  return (
    line !== undefined &&
    !STANDALONE_AMOUNT.test(line.text) &&
    !/^[1-9]/.test(line.text) &&
    !startsSection(line.text)
  );
}

/** Counts the known ingredients that have a standalone amount `amountOffset` lines below them. */
function countNamedAmounts(lines: readonly SourceLine[], amountOffset: number): number {
  return lines.filter(
    ({ text }, index) => isStandaloneAmount(lines[index + amountOffset]) && findCatalogEntry(text),
  ).length;
}

/** Joins the standalone amounts to the names above or below them, whichever pairs up more ingredients. */
export function joinStandaloneAmounts(lines: readonly SourceLine[]): SourceLine[] {
  const amountOffset = countNamedAmounts(lines, 1) > countNamedAmounts(lines, -1) ? 1 : -1;
  return lines.flatMap((line, index) => {
    const amountLine = lines[index + amountOffset];
    const nameLine = lines[index - amountOffset];
    if (STANDALONE_AMOUNT.test(line.text)) return canTakeAmount(nameLine) ? [] : line;
    if (!isStandaloneAmount(amountLine) || !canTakeAmount(line)) return line;
    const text = `${amountLine.text} ${line.text}`;
    return { ...line, text, sourceText: text };
  });
}
