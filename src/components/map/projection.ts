import type { MapRegion } from '../../core/baseMap';
import { RADIANS_PER_DEGREE } from '../../domain/compass';
import { wrapLongitude, type Coordinates } from '../../domain/coordinates';
import type { FieldGeometry, Polygon } from '../../domain/field';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The centre in Web Mercator units, in which the world is 1 wide, and the points per unit. */
export interface Viewport extends Point {
  scale: number;
}

export const WORLD_REGION: MapRegion = { lat: 5, lon: -35, latSpan: 110, lonSpan: 170 };

const MAX_MERCATOR_LAT = 85;
const EQUATOR_LENGTH_M = 40_075_017;
/** A single pin is shown with about 1.3 km around it. */
const PIN_SPAN_DEG = 0.012;
const MIN_SPAN_DEG = 0.002;
const REGION_MARGIN_FACTOR = 1.4;

function convertToMercator({ lat, lon }: Coordinates): Point {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return {
    x: lon / 360,
    y: -Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

/** The offset, in points, of `coordinates` from the centre of `viewport`. */
export function projectCoordinates(coordinates: Coordinates, viewport: Viewport): Point {
  const { x, y } = convertToMercator(coordinates);
  return { x: (x - viewport.x) * viewport.scale, y: (y - viewport.y) * viewport.scale };
}

export function unprojectPoint(offset: Point, { x, y, scale }: Viewport): Coordinates {
  return {
    lat: Math.atan(Math.sinh(-2 * Math.PI * (y + offset.y / scale))) / RADIANS_PER_DEGREE,
    lon: wrapLongitude((x + offset.x / scale) * 360),
  };
}

export function getVisibleBounds(viewport: Viewport, { width, height }: Size) {
  const halfWidth = width / 2 / viewport.scale;
  return {
    north: unprojectPoint({ x: 0, y: -height / 2 }, viewport).lat,
    south: unprojectPoint({ x: 0, y: height / 2 }, viewport).lat,
    west: 360 * (viewport.x - halfWidth),
    east: 360 * (viewport.x + halfWidth),
  };
}

/** Whether the bounding box of `vertices` overlaps `bounds`. */
export function overlapsBounds(
  vertices: Polygon,
  bounds: ReturnType<typeof getVisibleBounds>,
): boolean {
  return (
    vertices.some((vertex) => vertex[0] <= bounds.north) &&
    vertices.some((vertex) => vertex[0] >= bounds.south) &&
    vertices.some((vertex) => vertex[1] <= bounds.east) &&
    vertices.some((vertex) => vertex[1] >= bounds.west)
  );
}

export function getMetresPerPoint(viewport: Viewport): number {
  const { lat } = unprojectPoint({ x: 0, y: 0 }, viewport);
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / viewport.scale;
}

export function fitViewport({ lat, lon, latSpan, lonSpan }: MapRegion, size: Size): Viewport {
  const topLeft = convertToMercator({ lat: lat + latSpan / 2, lon: lon - lonSpan / 2 });
  const bottomRight = convertToMercator({ lat: lat - latSpan / 2, lon: lon + lonSpan / 2 });
  const unitsPerPoint = Math.max(
    (bottomRight.x - topLeft.x) / size.width,
    (bottomRight.y - topLeft.y) / size.height,
    Number.EPSILON,
  );
  return {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    scale: 1 / unitsPerPoint,
  };
}

export function listVertices(polygon: Polygon): Coordinates[] {
  return polygon.map(([lat, lon]) => ({ lat, lon }));
}

export function getBoundingRegion(points: readonly Coordinates[]): MapRegion {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lon } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
  }
  return {
    lat: (south + north) / 2,
    lon: (west + east) / 2,
    latSpan: north - south,
    lonSpan: east - west,
  };
}

/** A region that shows all of `geometries` with a margin. */
export function getRegionAround(
  geometries: readonly (Coordinates & Partial<FieldGeometry>)[],
): MapRegion {
  const points = geometries.flatMap((geometry) =>
    geometry.polygon ? listVertices(geometry.polygon) : [geometry],
  );
  const region = getBoundingRegion(points);
  const minSpanDeg = points.length === 1 ? PIN_SPAN_DEG : MIN_SPAN_DEG;
  return {
    ...region,
    latSpan: Math.min(170, Math.max(minSpanDeg, region.latSpan * REGION_MARGIN_FACTOR)),
    lonSpan: Math.min(350, Math.max(minSpanDeg, region.lonSpan * REGION_MARGIN_FACTOR)),
  };
}

export function createPolygonPath(polygon: Polygon, viewport: Viewport): string {
  const points = listVertices(polygon).map((vertex) => projectCoordinates(vertex, viewport));
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}
