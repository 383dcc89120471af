import { SENSITIVE_HALF_ANGLE_DEG } from './checks';
import { getBearingDeg, RADIANS_PER_DEGREE, type CompassPoint } from './compass';
import type { FieldGeometry, Polygon, Vertex } from './field';

/** About 130 m, in degrees of latitude: the size given to a field with no boundary. */
const DEFAULT_RADIUS_DEG = 0.0012;
const ARC_STEP_COUNT = 10;

/** A curved band just outside the field that spans the bearings protected by `direction`. */
export function createSensitiveArc(
  { lat, lon, polygon }: FieldGeometry,
  direction: CompassPoint,
): Polygon {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const fieldRadiusDeg = polygon
    ? Math.max(
        ...polygon.map((vertex) => Math.hypot(vertex[0] - lat, (vertex[1] - lon) * lonScale)),
      )
    : DEFAULT_RADIUS_DEG;

  const createArc = (radiusDeg: number) =>
    Array.from({ length: ARC_STEP_COUNT + 1 }, (_, stepIndex): Vertex => {
      const offsetDeg = ((2 * stepIndex) / ARC_STEP_COUNT - 1) * SENSITIVE_HALF_ANGLE_DEG;
      const bearing = (getBearingDeg(direction) + offsetDeg) * RADIANS_PER_DEGREE;
      return [
        lat + radiusDeg * Math.cos(bearing),
        lon + (radiusDeg * Math.sin(bearing)) / lonScale,
      ];
    });
  return [...createArc(fieldRadiusDeg * 1.05), ...createArc(fieldRadiusDeg * 1.11).reverse()];
}
