const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its group separator, the decimal separator and the fraction. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

/** Converts Arabic and Persian digits and their decimal separator, which those regions' keypads type. */
function convertToLatinNumerals(text: string): string {
  return (
    text
      // In both Unicode ranges, a digit's value is the last hexadecimal digit of its code point.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, '.')
  );
}

/**
 * Parses a non-negative number as people type it, or returns undefined. Both "." and "," are
 * decimal separators; `decimalSeparator` only decides the ambiguous form "1,000".
 */
export function parseNumber(text: string, decimalSeparator: string): number | undefined {
  const normalizedText = convertToLatinNumerals(text).trim().replace(/\s/g, ' ');
  const plainValue = PLAIN_NUMBER.test(normalizedText)
    ? Number(normalizedText.replace(',', '.'))
    : undefined;

  const [, integerPart, groupSeparator, fractionSeparator, fraction = ''] =
    GROUPED_NUMBER.exec(normalizedText) ?? [];
  if (integerPart === undefined || groupSeparator === fractionSeparator) return plainValue;
  if (plainValue !== undefined && groupSeparator === convertToLatinNumerals(decimalSeparator)) {
    return plainValue;
  }
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}
