/** Bounds are inclusive, and an unknown value fails any bound. */
export function isWithinBounds(
  value: number | null,
  min: number | null = null,
  max: number | null = null,
): boolean {
  if (value === null) return min === null && max === null;
  return value >= (min ?? -Infinity) && value <= (max ?? Infinity);
}
