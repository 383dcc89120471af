import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { BoundaryImportError, MAX_UNPACKED_BYTES } from './boundaryImportError';
import { extractZip, isZip, type UnpackQuota } from './extractZip';
import { readDbf } from './readDbf';
import { readGeoJson } from './readGeoJson';
import { readKml } from './readKml';
import { readShp } from './readShp';
import type { SourceFeature } from './sourceFeature';
import { mapInTimeSlices } from '../../core/tasks';

const ENTRY_EXTENSION_PATTERN = /\.(shp|dbf|prj|cpg|kml|geojson|json|kmz|zip)$/i;
/** macOS adds a "._" metadata entry for each file that it compresses. */
const MACOS_METADATA_PATTERN = /(^|\/)\._/;
const MAX_ARCHIVE_DEPTH = 2;
const XML_DECLARATION_BYTES = 100;
/** Single-byte encodings only: a declaration that is readable as ASCII is never UTF-16. */
const XML_ENCODING_PATTERN = /<\?xml[^>]*encoding=["']((?:iso-8859-|windows-|cp|latin)\d+)/i;

async function readDocument(bytes: Uint8Array): Promise<SourceFeature[] | null> {
  const declaration = legacyHookDecode(bytes.subarray(0, XML_DECLARATION_BYTES));
  const text = legacyHookDecode(bytes, XML_ENCODING_PATTERN.exec(declaration)?.[1]).trim();
  return readGeoJson(text) ?? readKml(text);
}

async function readShapefile(
  shp: Uint8Array,
  getSidecar: (extension: string) => Uint8Array | undefined,
): Promise<SourceFeature[]> {
  const readSidecarText = (extension: string) =>
    legacyHookDecode(getSidecar(extension) ?? new Uint8Array()).trim();
  const geometries = await readShp(shp);
  const dbf = getSidecar('dbf');
  const rows = dbf?.length ? await readDbf(dbf, readSidecarText('cpg'), geometries.length) : [];
  const coordinateSystem = readSidecarText('prj') || null;
  return geometries
    .map((geometry, index) => ({ geometry, properties: rows[index] ?? {}, coordinateSystem }))
    .filter((_, index) => rows[index] !== null);
}

function isBoundaryEntry(path: string): boolean {
  return ENTRY_EXTENSION_PATTERN.test(path) && !MACOS_METADATA_PATTERN.test(path);
}

async function readArchive(
  archive: Uint8Array,
  quota: UnpackQuota,
  depth: number,
): Promise<SourceFeature[] | null> {
  if (depth > MAX_ARCHIVE_DEPTH) return null;
  const entries = [...(await extractZip(archive, isBoundaryEntry, quota))];
  const bytesByPath = new Map(entries.map(([path, bytes]) => [path.toLowerCase(), bytes]));
  const results = await mapInTimeSlices(entries, async ([originalPath, bytes]) => {
    const path = originalPath.toLowerCase();
    if (path.endsWith('.shp')) {
      return readShapefile(bytes, (extension) => bytesByPath.get(path.replace(/shp$/, extension)));
    }
    if (isZip(bytes)) return readArchive(bytes, quota, depth + 1);
    return /(kml|json)$/.test(path) ? readDocument(bytes) : null;
  });
  const layers = results.filter((layer) => layer !== null);
  return layers.length > 0 ? layers.flat() : null;
}

/** Reads every layer of a file, whose format is decided by its content. */
export async function readFeatures(bytes: Uint8Array): Promise<SourceFeature[]> {
  const features = isZip(bytes)
    ? await readArchive(bytes, { remainingBytes: MAX_UNPACKED_BYTES }, 1)
    : await readDocument(bytes);
  if (!features) throw new BoundaryImportError('not_boundary_file');
  return features;
}
