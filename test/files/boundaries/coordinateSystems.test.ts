import { buildFeature, buildGeoJson, importContent } from '../../support/boundaryFixtures';

function importPoint(coordinates: number[], crsName?: string) {
  return importContent(buildGeoJson([buildFeature({ type: 'Point', coordinates })], crsName));
}

// On its central meridian, a UTM zone reaches 45° at 4,982,950.4 m from the equator.
const UTM_45_NORTH = [500_000, 4_982_950.4];
const UTM_45_SOUTH = [500_000, 5_017_049.6];

it.each([
  ['urn:ogc:def:crs:OGC:1.3:CRS84', [3, 45], 45, 3],
  ['urn:ogc:def:crs:EPSG::4326', [3, 45], 45, 3],
  ['urn:ogc:def:crs:EPSG:6.6:4258', [3, 45], 45, 3],
  ['http://www.opengis.net/def/crs/EPSG/0/4674', [-47, -15], -15, -47],
  ['epsg:4269', [-93, 42], 42, -93],
  ['urn:ogc:def:crs:EPSG::3857', [1_113_194.9, 5_621_521.5], 45, 10],
  ['EPSG:2154', [700_000, 6_600_000], 46.5, 3],
  ['EPSG:32631', UTM_45_NORTH, 45, 3],
  ['EPSG:32720', UTM_45_SOUTH, -45, -63],
  ['EPSG:25832', UTM_45_NORTH, 45, 9],
  ['EPSG:31972', UTM_45_NORTH, 45, -75],
  ['EPSG:31983', UTM_45_SOUTH, -45, -45],
  ['EPSG:26915', UTM_45_NORTH, 45, -93],
  ['EPSG:28355', UTM_45_SOUTH, -45, 147],
  ['EPSG:7850', UTM_45_SOUTH, -45, 117],
])('converts from %s', async (crsName, coordinates, lat, lon) => {
  expect((await importPoint(coordinates, crsName)).shapes).toMatchObject([
    { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
  ]);
});

it('uses the crs of a geometry', async () => {
  const crs = { type: 'EPSG', properties: { code: 32631 } };
  const feature = buildFeature({ type: 'Point', coordinates: UTM_45_NORTH, crs });
  expect((await importContent(buildGeoJson([feature]))).shapes).toMatchObject([{ lon: 3 }]);
});

it.each([
  ['metres and no crs', 'no_coordinate_system', UTM_45_NORTH, undefined],
  ['an unsupported EPSG code', 'unknown_coordinate_system', UTM_45_NORTH, 'EPSG:99999'],
  ['metres labelled as degrees', 'unknown_coordinate_system', UTM_45_NORTH, 'EPSG:4326'],
  ['degrees labelled as metres', 'unknown_coordinate_system', [3, 45], 'EPSG:32631'],
])('rejects %s with %s', async (_, code, coordinates, crsName) => {
  await expect(importPoint(coordinates, crsName)).rejects.toMatchObject({ code });
});
