import { MAX_UNPACKED_BYTES } from '../../../src/files/boundaries/boundaryImportError';
import {
  buildFeature,
  buildGeoJson,
  buildKml,
  buildKmlPolygon,
  buildZip,
  importContent,
  importPolygons,
  SQUARE_POLYGON,
} from '../../support/boundaryFixtures';

const KML = buildKml(buildKmlPolygon());
const KMZ = buildZip({ 'doc.kml': KML });

function setDeclaredSize(zip: Buffer, sizeBytes: number): Buffer {
  const copy = Buffer.from(zip);
  copy.writeUInt32LE(sizeBytes, 22);
  copy.writeUInt32LE(sizeBytes, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
}

it.each([
  ['KML under any name', { 'files/Farm.KML': KML, 'files/icon.png': 'PNG' }],
  ['GeoJSON and other JSON', { 'a.geojson': buildGeoJson([buildFeature()]), 'b.json': '{}' }],
  ['macOS metadata', { 'a.kml': KML, '__MACOSX/._b.shp': 'Mac OS X' }],
  ['another archive', { 'farm.kmz': KMZ }],
])('reads an archive that holds %s', async (_, entries) => {
  expect(await importPolygons(buildZip(entries))).toEqual([SQUARE_POLYGON]);
});

it.each([
  ['an archive of other files', 'not_boundary_file', buildZip({ 'notes.txt': 'North' })],
  ['three nested archives', 'not_boundary_file', buildZip({ 'a.zip': buildZip({ 'b.kmz': KMZ }) })],
  ['a truncated archive', 'damaged', KMZ.subarray(0, -30)],
  [
    'a declared size over the limit',
    'unpacked_too_large',
    setDeclaredSize(buildZip({ 'a.kml': KML }, 0), MAX_UNPACKED_BYTES + 1),
  ],
])('rejects %s with %s', async (_, code, zip) => {
  await expect(importContent(zip)).rejects.toMatchObject({ code });
});

it('stops inflating at the limit when the declared size is false', async () => {
  const zip = setDeclaredSize(buildZip({ 'a.kml': new Uint8Array(MAX_UNPACKED_BYTES + 1) }), 100);
  await expect(importContent(zip)).rejects.toMatchObject({ code: 'unpacked_too_large' });
});

it('rejects an entry with one changed digit by its checksum', async () => {
  const zip = buildZip({ 'doc.kml': KML }, 0);
  zip.write('-60.59', zip.indexOf('-60.58'));
  await expect(importContent(zip)).rejects.toMatchObject({ code: 'damaged' });
});
