import type { Coordinates } from './coordinates';
import { roundToDecimals } from './rounding';

export type CoordinatePairError =
  'unrecognized' | 'ambiguous' | 'latitude_range' | 'longitude_range';

export type CoordinatePairResult = { coordinates: Coordinates } | { error: CoordinatePairError };

type Axis = keyof Coordinates;

/** One half of a pair, as written. */
interface Angle {
  absoluteDegrees: number;
  hasMinutes: boolean;
  sign: string | undefined;
  hemisphere: string | undefined;
  label: string | undefined;
}

/** About 1 cm. */
const DECIMAL_COUNT = 7;
const MAX_PAIR_LENGTH = 100;

/** Applied in order to upper-case text. O is oeste or ouest, and L is leste. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[\u2010-\u2015\u2212\uff0d]/g, '-'],
  [/[º˚]/g, '°'],
  [/[‘’′´`]/g, "'"],
  [/[“”″]|''/g, '"'],
  [/(?:[()[\]{}<>«»]|[^\S\n])+/g, ' '],
  [/\bLAT(?:ITUDE?)?\b[\s.:="]*/g, 'LAT '],
  [/\b(?:LNG|LON|LONG|LONGITUDE?)\b[\s.:="]*/g, 'LON '],
  [/\b(?:NORTH|NORTE|NORD)\b/g, 'N'],
  [/\b(?:SOUTH|SUR|SUL|SUD)\b/g, 'S'],
  [/(\b|\d)(?:EAST|ESTE?|LESTE|L)(?![A-Z])/g, '$1E'],
  [/(\b|\d)(?:WEST|OESTE|OUEST|O)(?![A-Z])/g, '$1W'],
];

const AXIS_BY_KEYWORD: Record<string, Axis | undefined> = {
  LAT: 'lat',
  N: 'lat',
  S: 'lat',
  LON: 'lon',
  E: 'lon',
  W: 'lon',
};

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^(?:(LAT|LON) )?([NSEW])? ?([+-])?${NUMBER}` +
    `(?: ?°|( ?° ?| )${NUMBER}(?: ?'|(?: ?' ?| )${NUMBER}(?: ?")?)?)? ?([NSEW])?$`,
);
const SEPARATOR_PATTERN = / ?[,;/] ?| |[NSEW]/g;
/** Four decimals, or marked minutes: amounts, times and temperatures have neither. */
const PRECISE_ANGLE_PATTERN = /[.,]\d{4}|° ?[\d.,]+ ?'/;

function normalizeText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toUpperCase(),
  );
}

function hasFraction(component: string): boolean {
  return /[.,]/.test(component);
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const [, label, prefix, sign, degreesText, degreeMark, minutesText, secondsText, suffix] = match;
  const hemisphere = prefix ?? suffix;
  const components = [degreesText, minutesText, secondsText].filter((part) => part !== undefined);
  const isIntegerList = degreeMark === ' ' && !hemisphere && !components.some(hasFraction);
  if ((prefix && suffix) || isIntegerList || components.slice(0, -1).some(hasFraction)) return null;

  const [degrees = 0, minutes = 0, seconds = 0] = components.map((component) =>
    Number(component.replace(',', '.')),
  );
  // A display that rounds seconds can show 60.0.
  if (minutes >= 60 || seconds > 60) return null;
  const absoluteDegrees = degrees + minutes / 60 + seconds / 3600;
  return { absoluteDegrees, hasMinutes: components.length > 1, sign, hemisphere, label };
}

/** Every split of `text` in two: at a separator, or on either side of a hemisphere letter. */
function listSplits(text: string): [string, string][] {
  return [...text.matchAll(SEPARATOR_PATTERN)].flatMap((match): [string, string][] => {
    const [separator] = match;
    const before = text.slice(0, match.index);
    const after = text.slice(match.index + separator.length);
    if (!AXIS_BY_KEYWORD[separator]) return [[before, after]];
    if (before.endsWith(' ') || after.startsWith(' ')) return [];
    return [
      [before + separator, after],
      [before, separator + after],
    ];
  });
}

function listAnglePairs(text: string): [Angle, Angle][] {
  return listSplits(text).flatMap((halves): [Angle, Angle][] => {
    const [first, second] = halves.map(parseAngle);
    if (!first || !second) return [];
    const hasMixedMarks = ['.', ','].every((mark) => halves.join('').includes(mark));
    const hasMixedNotations =
      first.hasMinutes !== second.hasMinutes && !(first.hemisphere && second.hemisphere);
    return hasMixedMarks || hasMixedNotations ? [] : [[first, second]];
  });
}

function matchesAxis({ hemisphere, label }: Angle, axis: Axis): boolean {
  return [hemisphere, label].every((keyword) => !keyword || AXIS_BY_KEYWORD[keyword] === axis);
}

/** Null when the sign contradicts the hemisphere. */
function getSignedDegrees({ absoluteDegrees, sign, hemisphere }: Angle): number | null {
  const isNegative = hemisphere ? 'SW'.includes(hemisphere) : sign === '-';
  if (sign && isNegative !== (sign === '-')) return null;
  return roundToDecimals(isNegative ? -absoluteDegrees : absoluteDegrees, DECIMAL_COUNT);
}

function resolveAnglePair([first, second]: [Angle, Angle]): CoordinatePairResult {
  const [latAngle, lonAngle] = matchesAxis(first, 'lat') ? [first, second] : [second, first];
  const lat = getSignedDegrees(latAngle);
  const lon = getSignedDegrees(lonAngle);
  const hasBothAxes = matchesAxis(latAngle, 'lat') && matchesAxis(lonAngle, 'lon');
  const hasOneHemisphere = !first.hemisphere !== !second.hemisphere;
  if (lat === null || lon === null || !hasBothAxes || hasOneHemisphere) {
    return { error: 'ambiguous' };
  }
  if (Math.abs(lat) > 90) return { error: 'latitude_range' };
  if (Math.abs(lon) > 180) return { error: 'longitude_range' };
  return { coordinates: { lat, lon } };
}

function parseNormalizedPair(normalizedText: string): CoordinatePairResult {
  if (normalizedText.length > MAX_PAIR_LENGTH) return { error: 'unrecognized' };
  const text = normalizedText.replace(/\s+/g, ' ').replace(/^[ ,;"']+|[ ,;."]+$/g, '');
  // "33,60" is one number with a decimal comma, or two integers.
  if (/^[+-]?\d+,\d+°?$/.test(text)) return { error: 'ambiguous' };
  const [anglePair, ...alternatives] = listAnglePairs(text);
  if (!anglePair) return { error: 'unrecognized' };
  return alternatives.length > 0 ? { error: 'ambiguous' } : resolveAnglePair(anglePair);
}

/** Parses text that holds one pair and nothing else. Latitude is first unless marked otherwise. */
export function parseCoordinatePair(text: string): CoordinatePairResult {
  return parseNormalizedPair(normalizeText(text));
}

export function isRecognized(result: CoordinatePairResult | null): result is CoordinatePairResult {
  return result !== null && !('error' in result && result.error === 'unrecognized');
}

/**
 * Parses the pairs that fill a line of `message`, or the rest of a line after a colon. A word next
 * to a pair can change its meaning, as "SW" and "POINT" do.
 */
export function findCoordinatePairs(message: string): CoordinatePairResult[] {
  // A GeoJSON position has the longitude first.
  if (/:\s*\[/.test(message)) return [];
  return normalizeText(message)
    .split(/:|\n(?! ?LON )/)
    .filter((segment) => PRECISE_ANGLE_PATTERN.test(segment))
    .map(parseNormalizedPair);
}
