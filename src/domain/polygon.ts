import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { kinks } from '@turf/kinks';
import type { Polygon as GeoJsonPolygon } from 'geojson';
import polylabel from 'polylabel';

import type { Coordinates } from './coordinates';
import type { Polygon } from './field';

const SQUARE_METRES_PER_HECTARE = 10_000;
/** About 1% of the side of a 1 ha square. A finer search is slow on a rectangle's long ridge. */
const PRECISION_DEG_PER_SQRT_HA = 1e-5;
const MIN_PRECISION_DEG = 1e-6;

/** GeoJSON orders positions as [lon, lat] and repeats the first one at the end. */
export function convertToGeoJson(polygon: Polygon): GeoJsonPolygon {
  const ring = [...polygon, ...polygon.slice(0, 1)].map(([lat, lon]) => [lon, lat]);
  return { type: 'Polygon', coordinates: [ring] };
}

export function computeHectares(polygon: Polygon): number {
  return area(convertToGeoJson(polygon)) / SQUARE_METRES_PER_HECTARE;
}

export function isInsidePolygon({ lat, lon }: Coordinates, polygon: Polygon): boolean {
  return booleanPointInPolygon([lon, lat], convertToGeoJson(polygon));
}

export function isSelfIntersecting(polygon: Polygon): boolean {
  return kinks(convertToGeoJson(polygon)).features.length > 0;
}

/** The point farthest from every edge. Unlike the centroid, it is inside a concave polygon too. */
export function findInteriorPoint(polygon: Polygon): Coordinates {
  const precisionDeg = Math.sqrt(computeHectares(polygon)) * PRECISION_DEG_PER_SQRT_HA;
  const [lat, lon] = polylabel([polygon], Math.max(MIN_PRECISION_DEG, precisionDeg));
  return { lat, lon };
}
