/**
 * Resolves the ambiguous form `1.400` or `1,400`. A `large` quantity (euros, kilograms, litres)
 * never has three decimals, and a `small` one (metres, percent) never reaches 1,000.
 */
export type Magnitude = 'large' | 'small';

const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function parseUngrouped(digits: string): number | null {
  const match = UNGROUPED_PATTERN.exec(digits);
  return match && /\d/.test(digits) ? Number(`0${match[1]}.${match[2] ?? ''}`) : null;
}

function parseGrouped(digits: string): number | null {
  const match = GROUPED_PATTERN.exec(digits);
  return match ? Number(`${match[1]?.replace(/\D/g, '')}.${match[3] ?? ''}`) : null;
}

/** Parses a number with a decimal comma or point and any grouping. Returns null if malformed. */
export function parseDecimal(text: string, magnitude: Magnitude): number | null {
  const normalizedText = text.trim().replace(/\s/g, ' ').replace(/’/g, "'");
  const digits = normalizedText.replace(/^[-−]/, '');
  const value =
    magnitude === 'large'
      ? (parseGrouped(digits) ?? parseUngrouped(digits))
      : (parseUngrouped(digits) ?? parseGrouped(digits));
  return value !== null && digits !== normalizedText ? -value : value;
}
