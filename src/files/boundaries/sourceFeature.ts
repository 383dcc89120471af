/** A record of any format, before validation. */
export interface SourceFeature {
  /** Expected to be a GeoJSON geometry. */
  geometry: unknown;
  properties: Record<string, unknown>;
  /** A GeoJSON `crs` name or the text of a .prj file. Null when the file names none. */
  coordinateSystem: string | null;
}

export type Position = [x: number, y: number];

/** One point (a single position) or outer ring (three or more), in the file's coordinates. */
export interface SourceShape {
  feature: SourceFeature;
  positions: Position[];
  /** From 1, when the feature has several shapes. */
  partNumber: number | null;
}

/** Null for an empty, invalid or unsupported part. */
type Part = Position[] | null;

/** `value` when it is an object, and otherwise an object with no properties. */
export function castToRecord(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

function isPosition(value: unknown): value is Position {
  return Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);
}

function parsePoint(coordinates: unknown): Part {
  return isPosition(coordinates) ? [coordinates] : null;
}

function parseRing(coordinates: unknown): Part {
  return Array.isArray(coordinates) && coordinates.length >= 3 && coordinates.every(isPosition)
    ? coordinates
    : null;
}

function parseOuterRing(rings: unknown): Part {
  return Array.isArray(rings) ? parseRing(rings[0]) : null;
}

function parseClosedLine(coordinates: unknown): Part {
  const ring = parseRing(coordinates);
  const isClosed = [0, 1].every((axis) => ring?.[0]?.[axis] === ring?.at(-1)?.[axis]);
  return isClosed ? ring : null;
}

/** An empty collection has one null member, so that it counts as skipped. */
function listMembers(collection: unknown): unknown[] {
  return Array.isArray(collection) && collection.length > 0 ? collection : [null];
}

function listParts(geometry: unknown): Part[] {
  const { type, coordinates, geometries } = castToRecord(geometry);
  switch (type) {
    case 'Point':
      return [parsePoint(coordinates)];
    case 'MultiPoint':
      return listMembers(coordinates).map(parsePoint);
    case 'LineString':
      return [parseClosedLine(coordinates)];
    case 'MultiLineString':
      return listMembers(coordinates).map(parseClosedLine);
    case 'Polygon':
      return [parseOuterRing(coordinates)];
    case 'MultiPolygon':
      return listMembers(coordinates).map(parseOuterRing);
    case 'GeometryCollection':
      return listMembers(geometries).flatMap(listParts);
    default:
      return [null];
  }
}

export function splitFeature(feature: SourceFeature): { shapes: SourceShape[]; partCount: number } {
  const parts = listParts(feature.geometry);
  const validParts = parts.filter((part) => part !== null);
  const shapes = validParts.map((positions, index) => ({
    feature,
    positions,
    partNumber: validParts.length > 1 ? index + 1 : null,
  }));
  return { shapes, partCount: parts.length };
}
