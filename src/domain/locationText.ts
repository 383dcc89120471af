import {
  type CoordinatePairError,
  findCoordinatePairs,
  isRecognized,
  parseCoordinatePair,
} from './coordinatePair';
import type { Coordinates } from './coordinates';
import { LINK_PATTERN, parseMapLink } from './mapLinks';

export type LocationTextError = CoordinatePairError | 'empty' | 'link_without_coordinates';

type LocationTextResult = { coordinates: Coordinates } | { error: LocationTextError };

/** Zero-width and text-direction characters, which messaging apps add to copied text. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
/** Just over one second of arc, so one location written in two notations counts once. */
const SAME_LOCATION_TOLERANCE_DEG = 0.0003;

function isSameLocation(first: LocationTextResult, second: LocationTextResult): boolean {
  if ('error' in first || 'error' in second) return false;
  return (['lat', 'lon'] as const).every(
    (axis) =>
      Math.abs(first.coordinates[axis] - second.coordinates[axis]) <= SAME_LOCATION_TOLERANCE_DEG,
  );
}

/** Parses typed coordinates, a map link, or a message that contains exactly one location. */
export function parseLocationText(text: string): LocationTextResult {
  const visibleText = text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  if (visibleText === '') return { error: 'empty' };
  const pairResult = parseCoordinatePair(visibleText);
  if (isRecognized(pairResult)) return pairResult;

  const links = visibleText.match(LINK_PATTERN) ?? [];
  const results = [
    ...links.map(parseMapLink),
    ...findCoordinatePairs(visibleText.replace(LINK_PATTERN, '\n')),
  ];
  const [result, ...otherResults] = results.filter(isRecognized);
  if (!result) return { error: links.length > 0 ? 'link_without_coordinates' : 'unrecognized' };
  const isUnique = otherResults.every((otherResult) => isSameLocation(result, otherResult));
  return isUnique ? result : { error: 'ambiguous' };
}
