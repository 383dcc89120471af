export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const RADIANS_PER_DEGREE = Math.PI / 180;
const POINT_SPACING_DEG = 360 / COMPASS_POINTS.length;

export function getBearingDeg(point: CompassPoint): number {
  return COMPASS_POINTS.indexOf(point) * POINT_SPACING_DEG;
}

export function findNearestCompassPoint(bearingDeg: number): CompassPoint {
  // Index 8 is north again: bearings from 337.5° to 360°.
  return COMPASS_POINTS[Math.round(bearingDeg / POINT_SPACING_DEG)] ?? 'N';
}

/** `dirDeg` is where the wind comes from; the result is where it blows toward. */
export function getDownwindDeg(dirDeg: number): number {
  return (dirDeg + 180) % 360;
}

/** The smaller angle between two bearings, from 0 to 180. */
export function getAngleBetweenDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}
