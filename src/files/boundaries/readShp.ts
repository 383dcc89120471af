import type { Geometry } from 'geojson';

import { computeBounds, isWithinBounds } from './bounds';
import type { Position } from './sourceFeature';
import { mapInTimeSlices } from '../../core/tasks';

const FILE_CODE = 9994;
const FILE_LENGTH_OFFSET = 24;
const FILE_HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
const POSITION_BYTES = 16;
const INTEGER_BYTES = 4;
/** In a record, the first count follows the shape type and the bounding box. */
const COUNT_OFFSET = 36;

// Each type has a plain, a Z and an M variant, which append their values after the positions.
const POINT_TYPES = [1, 11, 21];
const POLYLINE_TYPES = [3, 13, 23];
const POLYGON_TYPES = [5, 15, 25];
const MULTIPOINT_TYPES = [8, 18, 28];

/** Lengths are big-endian counts of 16-bit words. */
function readByteLength(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2;
}

function readPositions(record: DataView, offset: number, positionCount: number): Position[] {
  const positions: Position[] = [];
  for (let index = 0; index < positionCount; index++) {
    const start = offset + index * POSITION_BYTES;
    positions.push([record.getFloat64(start, true), record.getFloat64(start + 8, true)]);
  }
  return positions;
}

function readParts(record: DataView): Position[][] {
  const partCount = record.getUint32(COUNT_OFFSET, true);
  const positionCount = record.getUint32(COUNT_OFFSET + INTEGER_BYTES, true);
  const indexesOffset = COUNT_OFFSET + 2 * INTEGER_BYTES;
  const positions = readPositions(record, indexesOffset + partCount * INTEGER_BYTES, positionCount);
  const parts: Position[][] = [];
  for (let partIndex = partCount - 1; partIndex >= 0; partIndex--) {
    const startIndex = record.getUint32(indexesOffset + partIndex * INTEGER_BYTES, true);
    parts.push(positions.splice(startIndex));
  }
  return parts.reverse();
}

function computeSignedArea(ring: Position[]): number {
  return ring.reduce((area, [x, y], index) => {
    const [previousX, previousY] = ring.at(index - 1) ?? [x, y];
    return area + ((x - previousX) * (y + previousY)) / 2;
  }, 0);
}

/**
 * Outer rings should be clockwise, but not every writer complies. A hole is a ring that winds
 * against the largest ring and lies within the bounds of the rings that wind with it.
 */
function removeHoles(rings: Position[][]): Position[][] {
  if (rings.length < 2) return rings;
  const areas = rings.map(computeSignedArea);
  const largestArea = areas.reduce((max, area) => (Math.abs(area) > Math.abs(max) ? area : max));
  const isOuter = areas.map((area) => Math.sign(area) === Math.sign(largestArea));
  const outerBounds = computeBounds(rings.filter((_, index) => isOuter[index]).flat());
  return rings.filter((ring, index) => isOuter[index] || !isWithinBounds(ring, outerBounds));
}

function readGeometry(record: DataView): Geometry | null {
  const shapeType = record.getUint32(0, true);
  if (POINT_TYPES.includes(shapeType)) {
    return { type: 'MultiPoint', coordinates: readPositions(record, INTEGER_BYTES, 1) };
  }
  if (MULTIPOINT_TYPES.includes(shapeType)) {
    const positionCount = record.getUint32(COUNT_OFFSET, true);
    const coordinates = readPositions(record, COUNT_OFFSET + INTEGER_BYTES, positionCount);
    return { type: 'MultiPoint', coordinates };
  }
  if (POLYLINE_TYPES.includes(shapeType)) {
    return { type: 'MultiLineString', coordinates: readParts(record) };
  }
  if (POLYGON_TYPES.includes(shapeType)) {
    const coordinates = removeHoles(readParts(record)).map((ring) => [ring]);
    return { type: 'MultiPolygon', coordinates };
  }
  return null;
}

/** One geometry per record of a .shp file. Throws when the file is truncated or invalid. */
export async function readShp(bytes: Uint8Array): Promise<(Geometry | null)[]> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const fileLength = readByteLength(view, FILE_LENGTH_OFFSET);
  if (view.getUint32(0) !== FILE_CODE || fileLength > bytes.length) {
    throw new RangeError(`Invalid .shp header: length ${fileLength}, file size ${bytes.length}`);
  }
  const records: DataView[] = [];
  let offset = FILE_HEADER_BYTES;
  while (offset < fileLength) {
    const recordLength = readByteLength(view, offset + INTEGER_BYTES);
    offset += RECORD_HEADER_BYTES;
    records.push(new DataView(bytes.buffer, bytes.byteOffset + offset, recordLength));
    offset += recordLength;
  }
  return mapInTimeSlices(records, readGeometry);
}
