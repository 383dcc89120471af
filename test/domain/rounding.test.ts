import { roundToDecimals } from '../../src/domain/rounding';

it.each([
  [14.94, 1, 14.9],
  [14.95, 1, 15],
  [1.005, 2, 1.01],
  [0.6 / 3, 2, 0.2],
  [18 * 1.2, 1, 21.6],
  [-2.26, 1, -2.3],
])('rounds %d at %d decimals to %d', (value, decimalCount, expected) => {
  expect(roundToDecimals(value, decimalCount)).toBe(expected);
});

it('returns 0, not -0, for a small negative value', () => {
  expect(roundToDecimals(-0.04, 1)).toBe(0);
});
