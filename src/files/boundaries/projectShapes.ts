import proj4 from 'proj4';

import { BoundaryImportError } from './boundaryImportError';
import { isWithinBounds } from './bounds';
import { splitIntoChunks } from './chunks';
import { resolveDefinition } from './epsgDefinitions';
import type { Position, SourceShape } from './sourceFeature';
import { mapInTimeSlices } from '../../core/tasks';

interface Projection {
  isGeographic: boolean;
  convertToDegrees(position: Position): Position;
}

const DEGREE_BOUNDS = { minX: -180, minY: -90, maxX: 180, maxY: 90 };
const POSITIONS_PER_CHUNK = 200;

function createProjection(coordinateSystem: string | null): Projection {
  if (coordinateSystem === null) {
    return { isGeographic: true, convertToDegrees: (position) => position };
  }
  try {
    const source = new proj4.Proj(resolveDefinition(coordinateSystem));
    const converter = proj4(source, 'WGS84');
    return {
      isGeographic: source.names.includes('longlat'),
      convertToDegrees: ([x, y]) => converter.forward<Position>([x, y]),
    };
  } catch (cause) {
    throw new BoundaryImportError('unknown_coordinate_system', { cause });
  }
}

/** Null when the positions do not fit the system: metres labelled as degrees, or the reverse. */
async function projectPositions(
  positions: Position[],
  { isGeographic, convertToDegrees }: Projection,
): Promise<Position[] | null> {
  if (isWithinBounds(positions, DEGREE_BOUNDS) !== isGeographic) return null;
  const chunks = splitIntoChunks(positions, POSITIONS_PER_CHUNK);
  const projected = (await mapInTimeSlices(chunks, (chunk) => chunk.map(convertToDegrees))).flat();
  return isWithinBounds(projected, DEGREE_BOUNDS) ? projected : null;
}

/**
 * Converts positions to WGS 84 [lon, lat]. A shape that does not fit its coordinate system is left
 * out. When most do not fit, the system is wrong for the others too, and the file is refused.
 */
export async function projectShapes(
  shapes: readonly SourceShape[],
  onProgress: (completedFraction: number) => void,
): Promise<SourceShape[]> {
  const projections = new Map<string | null, Projection>();
  const results = await mapInTimeSlices(shapes, async (shape, index) => {
    const { coordinateSystem } = shape.feature;
    const projection = projections.get(coordinateSystem) ?? createProjection(coordinateSystem);
    projections.set(coordinateSystem, projection);
    const positions = await projectPositions(shape.positions, projection);
    onProgress((index + 1) / shapes.length);
    return positions && { ...shape, positions };
  });
  const projectedShapes = results.filter((shape) => shape !== null);
  if (projectedShapes.length < shapes.length / 2) {
    const isUnnamed = projections.has(null);
    throw new BoundaryImportError(isUnnamed ? 'no_coordinate_system' : 'unknown_coordinate_system');
  }
  return projectedShapes;
}
