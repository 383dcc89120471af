export const MAX_FILE_MEGABYTES = 10;
export const MAX_UNPACKED_MEGABYTES = 50;
export const MAX_SHAPE_COUNT = 500;

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE;

export type BoundaryImportErrorCode =
  | 'not_boundary_file'
  | 'damaged'
  | 'no_coordinate_system'
  | 'unknown_coordinate_system'
  | 'file_too_large'
  | 'unpacked_too_large'
  | 'too_many_shapes'
  | 'no_shapes';

function formatMessage(code: BoundaryImportErrorCode, shapeCount: number | undefined): string {
  const messages: Record<BoundaryImportErrorCode, string> = {
    not_boundary_file:
      'The file is not a boundary file: expected KML, KMZ, GeoJSON or a zipped shapefile.',
    damaged: 'The file is damaged or incomplete.',
    no_coordinate_system:
      'The file does not name its coordinate system, and its coordinates are not longitude and latitude.',
    unknown_coordinate_system:
      'The coordinate system that the file names is unsupported or does not match its coordinates.',
    file_too_large: `The file is over the limit of ${MAX_FILE_MEGABYTES} MB.`,
    unpacked_too_large: `The unpacked archive is over the limit of ${MAX_UNPACKED_MEGABYTES} MB.`,
    too_many_shapes: `The file has ${shapeCount} shapes, over the limit of ${MAX_SHAPE_COUNT}.`,
    no_shapes: 'The file has no polygons or points.',
  };
  return messages[code];
}

export class BoundaryImportError extends Error {
  readonly code: BoundaryImportErrorCode;
  /** Defined when `code` is `too_many_shapes`. */
  readonly shapeCount: number | undefined;

  constructor(
    code: BoundaryImportErrorCode,
    { shapeCount, cause }: { shapeCount?: number; cause?: unknown } = {},
  ) {
    super(formatMessage(code, shapeCount), { cause });
    this.name = 'BoundaryImportError';
    this.code = code;
    this.shapeCount = shapeCount;
  }
}

export function assertShapeCount(shapeCount: number): void {
  if (shapeCount > MAX_SHAPE_COUNT)
    throw new BoundaryImportError('too_many_shapes', { shapeCount });
}
