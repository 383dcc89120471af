import type { FieldGeometry, Polygon } from '../../../src/domain/field';
import { formatFieldsAsGeoJson } from '../../../src/files/boundaries/formatFieldsAsGeoJson';
import { importContent } from '../../support/boundaryFixtures';

const TRIANGLE: Polygon = [
  [45, 3],
  [45, 3.02],
  [45.02, 3],
];
const DENSE_EDGE: Polygon = Array.from({ length: 200 }, (_, index) => [45, (30_000 + index) / 1e4]);

it.each<[string, FieldGeometry]>([
  ['a point', { lat: -33.8912, lon: -60.5736, polygon: null }],
  ['a polygon with an off-center point', { lat: 45.001, lon: 3.001, polygon: TRIANGLE }],
  ['a dense polygon', { lat: 45.001, lon: 3.001, polygon: [...DENSE_EDGE, [45.02, 3]] }],
])('exports %s that imports back the same', async (_, geometry) => {
  const expectedShape = { ...geometry, name: 'L’Étang  "nord"' };
  const { shapes } = await importContent(formatFieldsAsGeoJson([expectedShape]));
  expect(shapes).toMatchObject([expectedShape]);
});
