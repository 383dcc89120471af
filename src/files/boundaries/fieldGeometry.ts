import { simplify } from '@turf/simplify';

import { computeBounds } from './bounds';
import { roundVertex } from './roundVertex';
import type { SourceFeature, SourceShape } from './sourceFeature';
import type { Coordinates } from '../../domain/coordinates';
import type { FieldGeometry, Polygon, Vertex } from '../../domain/field';
import { computeHectares, findInteriorPoint, isInsidePolygon } from '../../domain/polygon';

/** 1 m². */
const MIN_HECTARES = 0.0001;
/** About 500 km. A wider outline is in local units or crosses the antimeridian. */
const MAX_EXTENT_DEG = 5;
const MAX_UNSIMPLIFIED_VERTEX_COUNT = 100;
/** From about 2 m down to 5 cm. */
const SIMPLIFY_TOLERANCES_DEG = [2e-5, 1e-5, 3e-6, 5e-7];
const MAX_AREA_CHANGE = 0.004;

/** Also removes the closing vertex, which repeats the first. */
function removeRepeatedVertices(ring: Vertex[]): Vertex[] {
  return ring.filter(([lat, lon], index) => {
    const next = ring[(index + 1) % ring.length];
    return lat !== next?.[0] || lon !== next[1];
  });
}

function isFieldSized(outline: Vertex[], hectares: number): boolean {
  const { minX, minY, maxX, maxY } = computeBounds(outline);
  return hectares >= MIN_HECTARES && Math.max(maxX - minX, maxY - minY) <= MAX_EXTENT_DEG;
}

function simplifyOutline(outline: Polygon, hectares: number): Polygon {
  if (outline.length <= MAX_UNSIMPLIFIED_VERTEX_COUNT) return outline;
  for (const tolerance of SIMPLIFY_TOLERANCES_DEG) {
    const { coordinates } = simplify({ type: 'LineString', coordinates: outline }, { tolerance });
    if (Math.abs(computeHectares(coordinates) / hectares - 1) < MAX_AREA_CHANGE) return coordinates;
  }
  return outline;
}

/** The point that `formatFieldsAsGeoJson` writes. */
function readForecastPoint({ properties }: SourceFeature): Coordinates | null {
  const { forecastLat: lat, forecastLon: lon } = properties;
  return typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : null;
}

/** Takes a shape in degrees. Null when its outline cannot be a field. */
export function buildFieldGeometry({ feature, positions }: SourceShape): FieldGeometry | null {
  const vertices = positions.map(([lon, lat]) => roundVertex([lat, lon]));
  const [point] = vertices;
  if (point && vertices.length === 1) return { lat: point[0], lon: point[1], polygon: null };

  const outline = removeRepeatedVertices(vertices);
  const hectares = computeHectares(outline);
  if (!isFieldSized(outline, hectares)) return null;
  // An exported field keeps its point, and is not simplified a second time.
  const forecastPoint = readForecastPoint(feature);
  if (forecastPoint && isInsidePolygon(forecastPoint, outline)) {
    return { ...forecastPoint, polygon: outline };
  }

  const polygon = simplifyOutline(outline, hectares);
  const interiorPoint = findInteriorPoint(polygon);
  const [lat, lon] = roundVertex([interiorPoint.lat, interiorPoint.lon]);
  return isInsidePolygon({ lat, lon }, polygon) ? { lat, lon, polygon } : null;
}
