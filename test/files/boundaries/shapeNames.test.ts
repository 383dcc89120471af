import {
  buildFeature,
  buildGeoJson,
  buildPolygon,
  buildSquare,
  importNames,
  SQUARE,
} from '../../support/boundaryFixtures';

function buildNamedGeoJson(properties: object, geometry: object = buildPolygon(SQUARE)): string {
  return buildGeoJson([buildFeature(geometry, properties)]);
}

it.each([
  [{ NAME: 'North' }, 'North'],
  [{ FARM_NAME: 'Home', Field_Name: 'North' }, 'North'],
  [{ Talhão: 12 }, '12'],
  [{ campo: 'La Paz', lote: '5b' }, '5b'],
  [{ name: ' ', nom: 'Les Prés' }, 'Les Prés'],
  [{ name: '\r\n  North\r\n  slope\u00a0' }, 'North slope'],
  [{ name: 'Pre\u0301s' }, 'Pr\u00e9s'],
])('names a shape with the attributes %j %j', async (properties, expectedName) => {
  expect(await importNames(buildNamedGeoJson(properties))).toEqual([expectedName]);
});

it('uses the file name and a number when no attribute is a name', async () => {
  const feature = buildFeature(buildPolygon(SQUARE), { crop_name: 'Barley', name: null });
  expect(await importNames(buildGeoJson([feature, feature]), 'São João.GEOJSON')).toEqual([
    'São João 1',
    'São João 2',
  ]);
});

it('keeps the parts of a multipolygon distinct when their name is truncated', async () => {
  const geometry = { type: 'MultiPolygon', coordinates: [[SQUARE], [buildSquare(1, 2)]] };
  expect(await importNames(buildNamedGeoJson({ name: 'a'.repeat(60) }, geometry))).toEqual([
    `${'a'.repeat(36)} (1)`,
    `${'a'.repeat(36)} (2)`,
  ]);
});

it('does not truncate inside a surrogate pair', async () => {
  const prefix = 'a'.repeat(39);
  expect(await importNames(buildNamedGeoJson({ name: `${prefix}🌾` }))).toEqual([prefix]);
});
