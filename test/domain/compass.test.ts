import { findNearestCompassPoint } from '../../src/domain/compass';

it.each([
  [0, 'N'],
  [22.4, 'N'],
  [22.5, 'NE'],
  [180, 'S'],
  [337.4, 'NW'],
  [337.5, 'N'],
  [360, 'N'],
])('names the bearing %d° %s', (bearingDeg, expected) => {
  expect(findNearestCompassPoint(bearingDeg)).toBe(expected);
});
