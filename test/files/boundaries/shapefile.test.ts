import {
  buildSquare,
  buildZip,
  importContent,
  importNames,
  importPolygons,
  SQUARE,
  SQUARE_POLYGON,
} from '../../support/boundaryFixtures';
import { buildDbf, buildShp, SHAPE_TYPES, UTM_31N_PRJ } from '../../support/shapefileFixtures';

const SHP = buildShp([[SQUARE]]);
const PROJECTED_SHP = buildShp([[buildSquare(499_950, 4_982_900.4, 100)]]);

it.each(['polygon', 'polygonZ', 'polyline'] as const)(
  'reads a %s in degrees with no .prj or .dbf',
  async (type) => {
    const zip = buildZip({ 'a.shp': buildShp([[SQUARE]], SHAPE_TYPES[type]) });
    expect(await importPolygons(zip)).toEqual([SQUARE_POLYGON]);
  },
);

it.each(['point', 'multipoint'] as const)('reads a %s', async (type) => {
  const zip = buildZip({ 'a.shp': buildShp([[[[3, 45]]]], SHAPE_TYPES[type]) });
  expect((await importContent(zip)).shapes).toMatchObject([{ lat: 45, lon: 3, polygon: null }]);
});

it('reads each layer with its own .prj and .dbf, in any letter case', async () => {
  const zip = buildZip({
    'farm/A.SHP': PROJECTED_SHP,
    'farm/a.Prj': `\ufeff${UTM_31N_PRJ}\r\n`,
    'farm/A.DBF': buildDbf(['North']),
    'b.shp': SHP,
    'b.dbf': buildDbf(['South']),
  });
  expect((await importContent(zip)).shapes).toMatchObject([
    { name: 'North', lat: expect.closeTo(45, 3), lon: expect.closeTo(3, 3) },
    { name: 'South', polygon: SQUARE_POLYGON },
  ]);
});

it.each([
  ['clockwise', false],
  ['counterclockwise', true],
])('keeps %s outer rings and drops their holes', async (_, isReversed) => {
  const rings = [buildSquare(-60.578, -33.898, 0.002).reverse(), SQUARE, buildSquare(-60.5, -33.9)];
  const shp = buildShp([rings.map((ring) => (isReversed ? ring.toReversed() : ring))]);
  expect(await importPolygons(buildZip({ 'a.shp': shp }))).toEqual([
    expect.arrayContaining(SQUARE_POLYGON),
    expect.arrayContaining([[-33.9, -60.5]]),
  ]);
});

it('keeps names aligned after a null shape and a deleted row', async () => {
  const zip = buildZip({
    'a.shp': buildShp([[], [SQUARE], [SQUARE]]),
    'a.dbf': buildDbf(['Empty', null, 'North']),
  });
  expect(await importContent(zip)).toMatchObject({ shapes: [{ name: 'North' }], skippedCount: 1 });
});

it.each([
  ['UTF-8', 'Talhão', buildDbf(['Talhão'])],
  ['', 'Talhão', buildDbf(['Talhão'])],
  ['', 'Pré du Cœur', buildDbf(['Pré du C\x9cur'], 'latin1')],
  ['88591', 'Peña', buildDbf(['Peña'], 'latin1')],
  ['ANSI 1250\r\n', 'Łan', buildDbf(['\xa3an'], 'latin1')],
  ['GBK', 'A1', buildDbf(['A1'])],
])('decodes a name with the .cpg %j as %s', async (codePage, expectedName, dbf) => {
  const zip = buildZip({ 'a.shp': SHP, 'a.dbf': dbf, 'a.cpg': codePage });
  expect(await importNames(zip)).toEqual([expectedName]);
});

it.each([
  ['is truncated', buildDbf(['North']).subarray(0, -5)],
  ['has another row count', buildDbf(['North', 'South'])],
])('uses no name from a .dbf that %s', async (_, dbf) => {
  expect(await importNames(buildZip({ 'a.shp': SHP, 'a.dbf': dbf }), 'farm.zip')).toEqual([
    'farm 1',
  ]);
});

it.each([
  ['metres and no .prj', 'no_coordinate_system', { 'a.shp': PROJECTED_SHP }],
  [
    'an unreadable .prj',
    'unknown_coordinate_system',
    { 'a.shp': SHP, 'a.prj': 'LOCAL_CS["Site"]' },
  ],
  [
    'a truncated .shp',
    'damaged',
    { 'a.shp': buildShp([[SQUARE], [SQUARE]]).subarray(0, SHP.length) },
  ],
  ['a .dbf with no .shp', 'not_boundary_file', { 'a.dbf': buildDbf(['North']) }],
])('rejects %s with %s', async (_, code, entries) => {
  await expect(importContent(buildZip(entries))).rejects.toMatchObject({ code });
});
