import { COMPASS_POINTS, getAngleBetweenDeg, getBearingDeg } from '../../src/domain/compass';
import type { Polygon, Vertex } from '../../src/domain/field';
import { isInsidePolygon, isSelfIntersecting } from '../../src/domain/polygon';
import { createSensitiveArc } from '../../src/domain/sensitiveArc';

/** At 60° N, a degree of longitude is half as long as one of latitude. */
const PIN = { lat: 60, lon: 10, polygon: null };
const POLYGON: Polygon = [
  [59.99, 9.99],
  [59.99, 10.05],
  [60.02, 10.05],
  [60.02, 9.99],
];

function getBearingFromPin([lat, lon]: Vertex): number {
  return (Math.atan2((lon - PIN.lon) / 2, lat - PIN.lat) * 180) / Math.PI;
}

describe.each(COMPASS_POINTS)('the arc toward %s', (direction) => {
  it('spans 45° on the ground to each side', () => {
    const anglesDeg = createSensitiveArc(PIN, direction).map((vertex) =>
      getAngleBetweenDeg(getBearingFromPin(vertex), getBearingDeg(direction) - 45),
    );
    expect(Math.min(...anglesDeg)).toBeCloseTo(0);
    expect(Math.max(...anglesDeg)).toBeCloseTo(90);
  });

  it('is a simple polygon outside the boundary', () => {
    const arc = createSensitiveArc({ ...PIN, polygon: POLYGON }, direction);
    expect(isSelfIntersecting(arc)).toBe(false);
    expect(arc.filter(([lat, lon]) => isInsidePolygon({ lat, lon }, POLYGON))).toEqual([]);
  });
});
