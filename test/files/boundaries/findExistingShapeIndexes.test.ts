import type { FieldGeometry, Polygon } from '../../../src/domain/field';
import { findExistingShapeIndexes } from '../../../src/files/boundaries/findExistingShapeIndexes';
import { buildSquare } from '../../support/boundaryFixtures';

const POLYGON: Polygon = buildSquare(45, 3).slice(1);
const POINT: FieldGeometry = { lat: 45.005, lon: 3.005, polygon: null };
const FIELD: FieldGeometry = { ...POINT, polygon: POLYGON };

it.each<[string, Partial<FieldGeometry>]>([
  ['first vertex', { polygon: [...POLYGON.slice(2), ...POLYGON.slice(0, 2)] }],
  ['winding', { polygon: POLYGON.toReversed() }],
  ['ninth decimal', { polygon: POLYGON.map(([lat, lon]) => [lat + 1e-9, lon]) }],
  ['forecast point', { lat: 45.002 }],
])('matches an outline with a different %s', (_, changes) => {
  expect(findExistingShapeIndexes([{ ...FIELD, ...changes }], [FIELD])).toEqual(new Set([0]));
});

it('does not match a different shape with the same forecast point', () => {
  const triangle = { ...FIELD, polygon: POLYGON.slice(1) };
  expect(findExistingShapeIndexes([POINT, triangle], [FIELD])).toEqual(new Set());
});

it('matches points by their coordinates', () => {
  expect(findExistingShapeIndexes([{ ...POINT, lon: 3.006 }, POINT], [POINT])).toEqual(
    new Set([1]),
  );
});
