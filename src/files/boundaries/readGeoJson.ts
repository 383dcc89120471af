import { castToRecord, type SourceFeature } from './sourceFeature';

const TYPE_NAMES =
  'Feature|FeatureCollection|GeometryCollection|(Multi)?(Point|LineString|Polygon)';
const TYPE_PATTERN = new RegExp(`^(${TYPE_NAMES})$`);
const SIGNATURE_PATTERN = new RegExp(`"features"\\s*:|"type"\\s*:\\s*"(${TYPE_NAMES})"`);

function getCoordinateSystemName(crs: unknown): string | null {
  if (!crs) return null;
  if (typeof crs === 'string') return crs;
  const { name, href, code } = castToRecord(castToRecord(crs).properties);
  return String(name ?? href ?? `EPSG:${code}`);
}

function listFeatures(root: Record<string, unknown>): SourceFeature[] {
  const members = root.type === 'FeatureCollection' ? root.features : [root];
  if (!Array.isArray(members)) throw new TypeError('FeatureCollection.features is not an array');
  return members.map(castToRecord).map((member) => {
    const geometry = castToRecord(member.geometry ?? member);
    return {
      geometry,
      properties: castToRecord(member.properties),
      coordinateSystem: getCoordinateSystemName(geometry.crs ?? member.crs ?? root.crs),
    };
  });
}

/** Null when `text` is not GeoJSON. */
export function readGeoJson(text: string): SourceFeature[] | null {
  if (!/^[[{]/.test(text) || !SIGNATURE_PATTERN.test(text)) return null;
  const roots = [JSON.parse(text) as unknown]
    .flat()
    .map(castToRecord)
    .filter(({ type }) => typeof type === 'string' && TYPE_PATTERN.test(type));
  return roots.length > 0 ? roots.flatMap(listFeatures) : null;
}
