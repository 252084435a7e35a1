// Rewrites the rows of spreadsheets and Markdown tables as ordinary lines.
import { countWords, createWordPattern, startsWithWord } from './words';

/** Two spaces separate cells, except inside a mixed number. */
const CELL_SEPARATORS = [/\t/, /\|/, /;/, / {2,}(?!\d\/)/];
/** In prose a space follows a comma, and in a number a digit precedes it. */
const CSV_COMMA = /[^\d\s],\S|\d,[a-z"]/i;
/** "0,5 g" is one amount, even on a line that looks like CSV. */
const DECIMAL_COMMA_AMOUNT = /\d,\d{1,3} ?(?:k?g|m?l)\b/i;
const CSV_CELL = /(?<=^|,)(?: ?"[^"]*"|[^,]*)/g;
const NUMERIC_CELL = /^[\d.,'’ ]{0,12}\d$/;
const UNIT = /\b(?:kg|g|gr|grams?|gramm|oz|ounces|lbs?|pounds|ml|percent)\b|%/i;
const UNIT_CELL = /^(?:kg|g|gr|grams?|oz|lbs?|ml|l|tsp|tbsp|cups?|%)$/i;
const MAX_COLUMN_TITLE_WORD_COUNT = 3;
const COLUMN_TITLES = createWordPattern(
  'ingredients?|item|amount|quantity|qty|weight',
  'zutat|zutaten|menge',
  'quantite|ingredienti|quantita|ingredientes?|cantidad',
);

function trimCell(cell: string): string {
  return cell.trim().replace(/^"|"$/g, '');
}

function isHeaderRow(cells: readonly string[]): boolean {
  return (
    cells.filter(Boolean).length > 1 &&
    cells.every((cell) => !/[\d.]/.test(cell) && countWords(cell) <= MAX_COLUMN_TITLE_WORD_COUNT) &&
    cells.some((cell) => UNIT_CELL.test(cell) || startsWithWord(cell, COLUMN_TITLES))
  );
}

/** Commas separate cells only where they cannot be punctuation or decimal commas. */
function splitCells(line: string, columnCount: number): string[] {
  const separator = CELL_SEPARATORS.find((candidate) => candidate.test(line.trim()));
  const cells = separator ? line.split(separator).map(trimCell) : [line];
  if (cells.length > 1 && cells.length >= columnCount) return cells;
  const csvCells = [...line.matchAll(CSV_CELL)].map(([cell]) => trimCell(cell));
  const hasHeaderShape =
    csvCells.length > 2 && (csvCells.length === columnCount || isHeaderRow(csvCells));
  const isCsv = (hasHeaderShape || CSV_COMMA.test(line)) && !DECIMAL_COMMA_AMOUNT.test(line);
  return isCsv ? csvCells : cells;
}

function joinCells(cells: readonly string[], columnUnits: readonly (string | undefined)[]): string {
  const cellsWithUnits = cells.map((cell, index) => {
    if (UNIT_CELL.test(cell)) return '';
    const unit =
      UNIT_CELL.exec(cells[index + 1] ?? '')?.[0] ??
      (NUMERIC_CELL.test(cell) && columnUnits[index]);
    return unit ? `${cell} ${unit}` : cell;
  });
  return cellsWithUnits.filter(Boolean).join(' | ');
}

/** Drops each header row and appends its units to the numbers below: "Flour | 5.000 kg | 100 %". */
export function flattenTables(lines: readonly string[]): string[] {
  let columnUnits: (string | undefined)[] = [];
  return lines.flatMap((line) => {
    const cells = splitCells(line, columnUnits.length);
    if (isHeaderRow(cells)) {
      columnUnits = cells.map((cell) => UNIT.exec(cell)?.[0]);
      return [];
    }
    const isRow = /[|\t]/.test(line) || cells.some((cell) => NUMERIC_CELL.test(cell));
    return isRow && cells.length > 1 ? joinCells(cells, columnUnits) : line;
  });
}
