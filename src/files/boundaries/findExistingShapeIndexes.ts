import { roundVertex } from './roundVertex';
import type { FieldGeometry, Vertex } from '../../domain/field';

/** Independent of a polygon's first vertex, winding and forecast point. */
function getGeometryKey({ lat, lon, polygon }: FieldGeometry): string {
  const vertices: Vertex[] = polygon ?? [[lat, lon]];
  return vertices
    .map((vertex) => roundVertex(vertex).join())
    .sort()
    .join(' ');
}

/** The indexes of the `shapes` that have the outline, or the point, of one of `fields`. */
export function findExistingShapeIndexes(
  shapes: readonly FieldGeometry[],
  fields: readonly FieldGeometry[],
): Set<number> {
  const fieldKeys = new Set(fields.map(getGeometryKey));
  return new Set(
    shapes.flatMap((shape, index) => (fieldKeys.has(getGeometryKey(shape)) ? [index] : [])),
  );
}
