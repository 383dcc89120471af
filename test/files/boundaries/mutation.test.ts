import fc from 'fast-check';

import { MAX_NAME_LENGTH } from '../../../src/domain/field';
import { isInsidePolygon } from '../../../src/domain/polygon';
import { BoundaryImportError } from '../../../src/files/boundaries/boundaryImportError';
import type { ImportedShape } from '../../../src/files/boundaries/importBoundaries';
import {
  buildFeature,
  buildGeoJson,
  buildKml,
  buildKmlPolygon,
  buildPolygon,
  buildSquare,
  buildZip,
  importContent,
} from '../../support/boundaryFixtures';
import { generateMutations } from '../../support/fileMutations';
import { buildDbf, buildShp, UTM_31N_PRJ } from '../../support/shapefileFixtures';

const PROJECTED_RING = buildSquare(400_000, 4_600_000, 200);
const KML = buildKml(`<name>Peña</name>${buildKmlPolygon()}`);
const SHAPEFILE = {
  'a.shp': buildShp([[PROJECTED_RING]]),
  'a.dbf': buildDbf(['Peña']),
  'a.prj': UTM_31N_PRJ,
};

function expectValidShape(shape: ImportedShape): void {
  expect(shape.name).not.toBe('');
  expect(shape.name.length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
  expect(Math.abs(shape.lat)).toBeLessThanOrEqual(90);
  expect(Math.abs(shape.lon)).toBeLessThanOrEqual(180);
  if (shape.polygon) expect(isInsidePolygon(shape, shape.polygon)).toBe(true);
}

it.each([
  ['KML', generateMutations(KML)],
  [
    'GeoJSON',
    generateMutations(buildGeoJson([buildFeature(buildPolygon(PROJECTED_RING))], 'EPSG:32631')),
  ],
  ['KMZ', generateMutations(buildZip({ 'doc.kml': KML }))],
  ['ZIP', generateMutations(buildZip(SHAPEFILE))],
  ...Object.entries(SHAPEFILE).map(([path, content]): [string, fc.Arbitrary<Uint8Array>] => [
    path,
    generateMutations(content).map((bytes) => buildZip({ ...SHAPEFILE, [path]: bytes })),
  ]),
])('gives valid shapes or a named error for truncated and mutated %s', async (_, mutations) => {
  const property = fc.asyncProperty(mutations, (bytes) =>
    importContent(bytes).then(
      ({ shapes }) => shapes.forEach(expectValidShape),
      (error) => expect(error).toBeInstanceOf(BoundaryImportError),
    ),
  );
  await fc.assert(property, { seed: 8, numRuns: 200 });
});
