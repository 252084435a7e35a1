const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its group separator, the decimal separator and the fraction. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

/**
 * Parses a non-negative number as people type it, or returns undefined. Both "." and "," are
 * decimal separators; `decimalSeparator` only decides the ambiguous form "1,000".
 */
export function parseNumber(text: string, decimalSeparator: string): number | undefined {
  const normalizedText = text.trim().replace(/\s/g, ' ');
  const plainValue = PLAIN_NUMBER.test(normalizedText)
    ? Number(normalizedText.replace(',', '.'))
    : undefined;

  const [, integerPart, groupSeparator, fractionSeparator, fraction = ''] =
    GROUPED_NUMBER.exec(normalizedText) ?? [];
  if (integerPart === undefined || groupSeparator === fractionSeparator) return plainValue;
  if (plainValue !== undefined && groupSeparator === decimalSeparator) return plainValue;
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}
