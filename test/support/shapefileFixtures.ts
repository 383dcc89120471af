import type { Position } from '../../src/files/boundaries/sourceFeature';

export const SHAPE_TYPES = { point: 1, polyline: 3, polygon: 5, multipoint: 8, polygonZ: 15 };

export const UTM_31N_PRJ =
  'PROJCS["WGS_1984_UTM_Zone_31N",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",' +
  'SPHEROID["WGS_1984",6378137,298.257223563]],PRIMEM["Greenwich",0],' +
  'UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],' +
  'PARAMETER["False_Easting",500000],PARAMETER["False_Northing",0],' +
  'PARAMETER["Central_Meridian",3],PARAMETER["Scale_Factor",0.9996],' +
  'PARAMETER["Latitude_Of_Origin",0],UNIT["Meter",1]]';

function encodeIntegers(values: number[]): Buffer {
  return Buffer.from(Int32Array.from(values).buffer);
}

function encodeDoubles(values: number[]): Buffer {
  return Buffer.from(Float64Array.from(values).buffer);
}

function encodeShape(parts: Position[][], shapeType: number): Buffer[] {
  if (parts.length === 0) return [encodeIntegers([0])];
  const positions = parts.flat();
  const type = encodeIntegers([shapeType]);
  const boundingBox = Buffer.alloc(32);
  const coordinates = encodeDoubles(positions.flat());
  if (shapeType === SHAPE_TYPES.point) return [type, coordinates];
  if (shapeType === SHAPE_TYPES.multipoint) {
    return [type, boundingBox, encodeIntegers([positions.length]), coordinates];
  }
  const startIndexes = parts.map((_, index) => parts.slice(0, index).flat().length);
  const counts = encodeIntegers([parts.length, positions.length, ...startIndexes]);
  const zValueCount = shapeType === SHAPE_TYPES.polygonZ ? positions.length + 2 : 0;
  return [type, boundingBox, counts, coordinates, encodeDoubles(Array(zValueCount).fill(70))];
}

/** Each record is a list of parts. A record with none is a null shape. */
export function buildShp(records: Position[][][], shapeType = SHAPE_TYPES.polygon): Buffer {
  const encodedRecords = records.flatMap((parts, index) => {
    const content = Buffer.concat(encodeShape(parts, shapeType));
    return [encodeIntegers([index + 1, content.length / 2]).swap32(), content];
  });
  const shp = Buffer.concat([Buffer.alloc(100), ...encodedRecords]);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(shapeType, 32);
  return shp;
}

/** A table with the columns CROP and FIELD_NAME. A null name is a deleted row. */
export function buildDbf(names: (string | null)[], encoding: BufferEncoding = 'utf8'): Buffer {
  const columnLength = 30;
  const descriptors = ['CROP', 'FIELD_NAME'].map((columnName) => {
    const descriptor = Buffer.alloc(32);
    descriptor.write(columnName);
    descriptor.write('C', 11);
    descriptor.writeUInt8(columnLength, 16);
    return descriptor;
  });
  const rowLength = 1 + descriptors.length * columnLength;
  const rows = names.map((name) => {
    const row = Buffer.alloc(rowLength, ' ');
    row.write(name === null ? '*' : ' Wheat');
    row.write(name ?? '', 1 + columnLength, encoding);
    return row;
  });
  const header = Buffer.concat([Buffer.alloc(32), ...descriptors, Buffer.from('\r')]);
  header.writeUInt8(3, 0);
  header.writeUInt32LE(names.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(rowLength, 10);
  return Buffer.concat([header, ...rows]);
}
