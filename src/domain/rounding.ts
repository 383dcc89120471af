// Compensates binary floating point, in which an exact half such as 1.005 * 100 is 100.4999...
const HALF_TOLERANCE = 1e-9;

/** Rounds halves up. Adding 0 turns -0 into 0. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale + HALF_TOLERANCE) / scale + 0;
}

export function roundNullable(value: number | null, decimalCount: number): number | null {
  return value === null ? null : roundToDecimals(value, decimalCount);
}
