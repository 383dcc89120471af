import { getPosition } from 'suncalc';

import type { Coordinates } from './coordinates';

const { abs, atan, max, sqrt } = Math;

/** An inversion is flagged when `t80 - t2` is above this many °C. */
export const INVERSION_LIMIT_C = 0.5;

/** Dry-bulb minus wet-bulb temperature (Stull 2011), at least 0. `rh` is in percent. */
export function computeDeltaT(tempC: number, rh: number): number {
  const wetBulbC =
    tempC * atan(0.151977 * sqrt(rh + 8.313659)) +
    atan(tempC + rh) -
    atan(rh - 1.676331) +
    0.00391838 * rh * sqrt(rh) * atan(0.023101 * rh) -
    4.686035;
  return max(0, tempC - wetBulbC);
}

function computeHeatIndexF(tempF: number, rh: number): number {
  const simpleIndexF = 0.5 * (tempF + 61 + (tempF - 68) * 1.2 + rh * 0.094);
  if ((simpleIndexF + tempF) / 2 < 80) return simpleIndexF;

  const regressionF =
    -42.379 +
    2.04901523 * tempF +
    10.14333127 * rh -
    0.22475541 * tempF * rh -
    0.00683783 * tempF * tempF -
    0.05481717 * rh * rh +
    0.00122874 * tempF * tempF * rh +
    0.00085282 * tempF * rh * rh -
    0.00000199 * tempF * tempF * rh * rh;
  if (rh < 13 && tempF >= 80 && tempF <= 112) {
    return regressionF - ((13 - rh) / 4) * sqrt((17 - abs(tempF - 95)) / 17);
  }
  if (rh > 85 && tempF >= 80 && tempF <= 87) {
    return regressionF + ((rh - 85) / 10) * ((87 - tempF) / 5);
  }
  return regressionF;
}

/** The US National Weather Service heat index, in °C. `rh` is in percent. */
export function computeHeatIndex(tempC: number, rh: number): number {
  return (computeHeatIndexF(tempC * 1.8 + 32, rh) - 32) / 1.8;
}

/** The apparent (refracted) elevation of the sun's centre. */
export function computeSunElevationDeg(time: number, { lat, lon }: Coordinates): number {
  return getPosition(new Date(time), lat, lon).altitude;
}

export function isNight(sunElevationDeg: number): boolean {
  return sunElevationDeg < 0;
}

/** Raises `gust` to at least `wind10`, and halves its excess over `wind10` on an inversion night. */
export function adjustGust(
  gust: number | null,
  wind10: number | null,
  isInversionNight: boolean,
): number | null {
  if (gust === null || wind10 === null) return gust;
  return wind10 + max(0, gust - wind10) * (isInversionNight ? 0.5 : 1);
}
