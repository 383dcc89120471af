import { getPointKey, wrapLongitude } from '../../src/domain/coordinates';

it.each([
  [180, 180],
  [181, -179],
  [-181, 179],
  [725, 5],
])('wraps longitude %d to %d', (lon, expected) => {
  expect(wrapLongitude(lon)).toBe(expected);
});

it.each([
  [40.94371, -4.21875, '40.94_-4.22'],
  [40.936, 355.78, '40.94_-4.22'],
  [-0.001, 0.001, '0_0'],
])('gives %d, %d the pointKey %s', (lat, lon, expected) => {
  expect(getPointKey({ lat, lon })).toBe(expected);
});
