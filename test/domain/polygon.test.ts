import type { Polygon } from '../../src/domain/field';
import {
  computeHectares,
  findInteriorPoint,
  isInsidePolygon,
  isSelfIntersecting,
} from '../../src/domain/polygon';

// prettier-ignore
const SQUARE: Polygon = [[0, 0], [0, 0.009], [0.009, 0.009], [0.009, 0]];
// prettier-ignore
const U_SHAPE: Polygon = [
  [0, 0], [0, 0.009], [0.009, 0.009], [0.009, 0.008], [0.001, 0.008], [0.001, 0.001], [0.009, 0.001], [0.009, 0],
];
// prettier-ignore
const CROSSED: Polygon = [[0, 0], [0.009, 0.009], [0, 0.009], [0.009, 0]];

it('computes 100 ha for a square with 1 km sides', () => {
  expect(computeHectares(SQUARE)).toBeCloseTo(100, 0);
});

it('finds a point inside a concave polygon whose centroid is outside it', () => {
  expect(isInsidePolygon(findInteriorPoint(U_SHAPE), U_SHAPE)).toBe(true);
});

it('reports a ring whose edges cross as self-intersecting', () => {
  expect(isSelfIntersecting(CROSSED)).toBe(true);
});

it('does not report a concave ring as self-intersecting', () => {
  expect(isSelfIntersecting(U_SHAPE)).toBe(false);
});
