import type { Vertex } from '../../domain/field';
import { roundToDecimals } from '../../domain/rounding';

/** About 1 cm. */
const DECIMAL_COUNT = 7;

export function roundVertex([lat, lon]: Vertex): Vertex {
  return [roundToDecimals(lat, DECIMAL_COUNT), roundToDecimals(lon, DECIMAL_COUNT)];
}
