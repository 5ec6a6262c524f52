/** Whether any value of `changes` differs from that of `original`, by strict equality. */
export function hasChangedValues(
  original: Record<string, unknown>,
  changes: Record<string, unknown>,
): boolean {
  return Object.entries(changes).some(([key, value]) => value !== original[key]);
}
