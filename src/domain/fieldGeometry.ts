import type { Coordinates } from './coordinates';
import type { FieldGeometry, Vertex } from './field';
import { findInteriorPoint, isInsidePolygon, isSelfIntersecting } from './polygon';

export type GeometryError =
  'no_location' | 'too_few_vertices' | 'self_intersecting' | 'pin_outside';

interface GeometryDraft {
  pin: Coordinates | null;
  vertices: Vertex[];
  /** Whether a pin outside the boundary is an error; otherwise it is moved inside. */
  isPinFixed: boolean;
}

/** A corner tapped twice makes an edge of length 0, which would count as a self-intersection. */
function removeRepeatedVertices(vertices: readonly Vertex[]): Vertex[] {
  return vertices.filter(([lat, lon], index) => {
    const nextVertex = vertices[(index + 1) % vertices.length];
    return lat !== nextVertex?.[0] || lon !== nextVertex[1];
  });
}

/** Turns what the user drew into a geometry whose forecast point lies inside its polygon. */
export function resolveGeometry({
  pin,
  vertices,
  isPinFixed,
}: GeometryDraft): { geometry: FieldGeometry } | { error: GeometryError } {
  if (vertices.length === 0) {
    return pin
      ? { geometry: { lat: pin.lat, lon: pin.lon, polygon: null } }
      : { error: 'no_location' };
  }
  const polygon = removeRepeatedVertices(vertices);
  if (polygon.length < 3) return { error: 'too_few_vertices' };
  if (isSelfIntersecting(polygon)) return { error: 'self_intersecting' };

  const isPinInside = pin !== null && isInsidePolygon(pin, polygon);
  if (isPinFixed && !isPinInside) return { error: 'pin_outside' };
  const { lat, lon } = isPinInside ? pin : findInteriorPoint(polygon);
  return { geometry: { lat, lon, polygon } };
}
