/** Converts a fraction from 0 to 1 to a percentage for a style. */
export function formatPercentDimension(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}
