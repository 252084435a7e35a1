// Text copied from a web page often has each amount on a line of its own.
import { findCatalogEntry } from '../../ingredientCatalog';
import type { SourceLine } from '../text/sourceLines';

const LONE_AMOUNT = /^[\d.,/¼-¾⅐-⅞ -]{1,12}(?:k?g|gr|grams?|ml|oz|tsp|tbsp|cups?)\.?$/i;

function isLoneAmount(line: SourceLine | undefined): line is SourceLine {
  return line !== undefined && LONE_AMOUNT.test(line.text);
}

function canTakeAmount(line: SourceLine | undefined): boolean {
  return line !== undefined && !LONE_AMOUNT.test(line.text) && !/^[1-9]/.test(line.text);
}

/** Counts the known ingredients that have a lone amount `amountOffset` lines below them. */
function countNamedAmounts(lines: readonly SourceLine[], amountOffset: number): number {
  return lines.filter(
    ({ text }, index) => isLoneAmount(lines[index + amountOffset]) && findCatalogEntry(text),
  ).length;
}

/** Joins the lone amounts to the names above or below them, whichever pairs up more ingredients. */
export function joinLoneAmounts(lines: readonly SourceLine[]): SourceLine[] {
  const amountOffset = countNamedAmounts(lines, 1) > countNamedAmounts(lines, -1) ? 1 : -1;
  return lines.flatMap((line, index) => {
    const amountLine = lines[index + amountOffset];
    const nameLine = lines[index - amountOffset];
    if (LONE_AMOUNT.test(line.text)) return canTakeAmount(nameLine) ? [] : line;
    if (!isLoneAmount(amountLine) || !canTakeAmount(line)) return line;
    const text = `${amountLine.text} ${line.text}`;
    return { ...line, text, sourceText: text };
  });
}
