/** @jest-environment-options {"customExportConditions": ["react-native"]} */
import {
  buildFeature,
  buildGeoJson,
  buildKml,
  buildKmlPolygon,
  buildPickedFile,
  buildPolygon,
  buildSquare,
  buildZip,
  SQUARE,
} from '../../support/boundaryFixtures';
import { buildDbf, buildShp, UTM_31N_PRJ } from '../../support/shapefileFixtures';

class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(...[label = 'utf-8', options]: ConstructorParameters<typeof TextDecoder>) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

const HERMES_GLOBALS = {
  Buffer: undefined,
  DecompressionStream: undefined,
  DOMParser: undefined,
  TextDecoder: Utf8OnlyTextDecoder,
  Worker: undefined,
};
const NODE_GLOBALS = Object.fromEntries(
  Object.keys(HERMES_GLOBALS).map((name) => [name, Reflect.get(globalThis, name)]),
);

it.each([
  ['GeoJSON', buildGeoJson([buildFeature(buildPolygon(SQUARE), { name: 'Peña' })])],
  ['KMZ', buildZip({ 'doc.kml': buildKml(`<name>Peña</name>${buildKmlPolygon()}`) })],
  [
    'a projected Latin-1 shapefile',
    buildZip({
      'a.shp': buildShp([[buildSquare(400_000, 4_600_000, 200)]]),
      'a.dbf': buildDbf(['Peña'], 'latin1'),
      'a.cpg': 'ISO-8859-1',
      'a.prj': UTM_31N_PRJ,
    }),
  ],
])('loads the parsers and imports %s with only the globals of Hermes', async (_, content) => {
  const file = buildPickedFile(content);
  jest.resetModules();
  Object.assign(globalThis, HERMES_GLOBALS);
  const { shapes } = await import('../../../src/files/boundaries/importBoundaries')
    .then(({ importBoundaries }) => importBoundaries(file))
    .finally(() => Object.assign(globalThis, NODE_GLOBALS));
  expect(shapes).toMatchObject([{ name: 'Peña' }]);
});
