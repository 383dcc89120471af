import { roundToDecimals } from './rounding';

/** WGS 84 decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** Wraps any longitude into [-180, 180]. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** Rounds to 0.01°, the only precision that is sent to the weather provider. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundToDecimals(lat, 2), lon: roundToDecimals(wrapLongitude(lon), 2) };
}

/** The key of the cached forecast that covers `coordinates`; also valid as a file name. */
export function getPointKey(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinates(coordinates);
  return `${lat}_${lon}`;
}
