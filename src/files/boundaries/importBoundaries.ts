import { assertShapeCount, BoundaryImportError, MAX_FILE_BYTES } from './boundaryImportError';
import { getShapeName } from './shapeNames';
import { type SourceShape, splitFeature } from './sourceFeature';
import type { PickedFile } from '../../core/device';
import { mapInTimeSlices } from '../../core/tasks';
import type { FieldGeometry } from '../../domain/field';
import { computeHectares } from '../../domain/polygon';

/** `hectares` is null for a point. */
export type ImportedShape = FieldGeometry & { name: string; hectares: number | null };

export interface BoundaryImport {
  shapes: ImportedShape[];
  skippedCount: number;
}

type ProgressListener = (completedFraction: number) => void;

/** Reading, projecting and building count equally in the progress. */
const STAGE_COUNT = 3;

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new BoundaryImportError('file_too_large');
}

async function readShapes(file: PickedFile): Promise<{ shapes: SourceShape[]; partCount: number }> {
  assertFileSize(file.sizeBytes);
  const bytes = await file.readBytes();
  // Some document providers report no size.
  assertFileSize(bytes.length);
  const { readFeatures } = await import('./readFeatures');
  const features = await mapInTimeSlices(await readFeatures(bytes), splitFeature);
  const shapes = features.flatMap((feature) => feature.shapes);
  assertShapeCount(shapes.length);
  return { shapes, partCount: features.reduce((sum, { partCount }) => sum + partCount, 0) };
}

async function buildShapes(
  shapes: readonly SourceShape[],
  fileName: string,
  onProgress: ProgressListener,
): Promise<ImportedShape[]> {
  const { buildFieldGeometry } = await import('./fieldGeometry');
  const results = await mapInTimeSlices(shapes, (shape, index) => {
    const geometry = buildFieldGeometry(shape);
    onProgress((index + 1) / shapes.length);
    if (!geometry) return null;
    const hectares = geometry.polygon && computeHectares(geometry.polygon);
    return { ...geometry, name: getShapeName(shape, fileName, index + 1), hectares };
  });
  return results.filter((shape) => shape !== null);
}

/** Reads the fields of a boundary file. Rejects only with `BoundaryImportError`. */
export async function importBoundaries(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<BoundaryImport> {
  const reportStages = (completedStages: number) => onProgress?.(completedStages / STAGE_COUNT);
  try {
    const source = await readShapes(file);
    reportStages(1);
    const { projectShapes } = await import('./projectShapes');
    const projected = await projectShapes(source.shapes, (fraction) => reportStages(1 + fraction));
    const shapes = await buildShapes(projected, file.name, (fraction) =>
      reportStages(2 + fraction),
    );
    if (shapes.length === 0) throw new BoundaryImportError('no_shapes');
    return { shapes, skippedCount: source.partCount - shapes.length };
  } catch (error) {
    if (error instanceof BoundaryImportError) throw error;
    throw new BoundaryImportError('damaged', { cause: error });
  }
}
