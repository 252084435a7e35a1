/** Applied in order. */
const REWRITES: [RegExp, string][] = [
  // Dot leaders: "Flour.....500 g".
  [/\.{3,}|…+/g, ': '],
  // The unit before its number, as in Italian: "farina gr. 500".
  [/(?<![\d¼-¾] ?)\b(k?g|gr|ml)\.? (\d+(?:[.,]\d+)?)(?= |$)/gi, '$2 $1'],
  // A flour type is not part of the amount after it: "Type 550 - 500 g", "farina 00 500 g".
  [/((?:\b(?:typ|type|tipo|t|w) ?\d{1,4}|\b00{1,3}))(?: [-–])? (?=\d)/gi, '$1: '],
  // Three digits after a separator are thousands before g or ml, and decimals before kg.
  [
    /(?<![\d.,/])([1-9]\d?)[.,'’ ](\d{3})(?=(?:[.,]\d{1,2})?(?: ?[-–] ?[\d.,]{1,7})? ?(?:g|gr|gram[a-z]*|ml)\b(?! (?:bag|pack|can|tin|jar)))/gi,
    '$1$2',
  ],
  // Every other comma between digits is a decimal comma.
  [/(\d),(?=\d)/g, '$1.'],
  // Mixed numbers: "1-1/2", "1 and 1/2".
  [/\b(?<!\/)(\d)(?:-| and | & )(?=\d\/\d|[¼-¾⅓⅔])/g, '$1 '],
  // Ranges in words: "20 to 25", "2 bis 3".
  [/([\d¼-¾]) (?:to|or|bis|oder|à|ou|a|o) (?=\d)/gi, '$1-'],
  // "28C" is a temperature, not 28 cups.
  [/\b(\d{2,3}) ?º? ?([cf])\b(?!\.c)/gi, '$1 °$2'],
  // Minutes without a unit: "1h30", "1 h 30".
  [/(\d) ?h ?([0-5]\d)(?![\d°]| ?m| °)/gi, '$1 h $2 min'],
  // The library needs spaces around a unit: "1lb2oz", "500g/1lb", "2x7g". "H2O" and "550er" are words.
  [/([\d¼-¾⅐-⅞])(?!o\b|er\b)(?=[a-z])/gi, '$1 '],
  [/(\d (?:h|hr|lb|lbs|x))(?=\d)/gi, '$1 '],
  [/([a-z.%] ?\/|[+=×≈])(?=[\d¼-¾⅐-⅞])/gi, '$1 '],
  // The library would take the plus in "700 g + 50 g" as the sign of 50.
  [/ ?\+ (?=[\d¼-¾⅐-⅞])/g, ' plus '],
  // An adjective hides the unit: "1 level tbsp", "10 more minutes".
  [/([\d¼-¾⅐-⅞]) ?(?:level|heaped|heaping|scant|rounded|more|additional|\+) /gi, '$1 '],
  [/^(?:a )?pinch\b/i, '1 pinch'],
  [/^(?:half an?|ein halbe[rs]|un demi|mezzo|medio)[ -]/i, '1/2 '],
];

/** Rewrites regional and compact notations to those that `findMeasurements` reads. */
export function normalizeNumbers(text: string): string {
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
