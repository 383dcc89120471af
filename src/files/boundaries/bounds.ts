import type { Position } from './sourceFeature';

interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function computeBounds(positions: readonly Position[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const [x, y] of positions) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

export function isWithinBounds(positions: readonly Position[], bounds: Bounds): boolean {
  const { minX, minY, maxX, maxY } = bounds;
  return positions.every(([x, y]) => x >= minX && x <= maxX && y >= minY && y <= maxY);
}
