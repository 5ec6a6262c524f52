export type NumberRange = { min: number; max: number };

export function clampNumber(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}
