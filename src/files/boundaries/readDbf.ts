import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-lite.js';

import { isNameAttribute } from './shapeNames';
import { mapInTimeSlices } from '../../core/tasks';

interface Column {
  name: string;
  offset: number;
  length: number;
  isNumeric: boolean;
}

/** Null for a deleted record. */
type Row = Record<string, string | number> | null;

const ROW_COUNT_OFFSET = 4;
const HEADER_LENGTH_OFFSET = 8;
const ROW_LENGTH_OFFSET = 10;
const DESCRIPTOR_BYTES = 32;
const COLUMN_TYPE_OFFSET = 11;
const COLUMN_LENGTH_OFFSET = 16;
const HEADER_TERMINATOR = 0x0d;
const DELETED_FLAG = 0x2a;

/** A .cpg file holds an encoding label, or a code page such as "1252", "ANSI 1252" or "88591". */
function parseCodePage(codePage: string): string | null {
  const label = codePage
    .trim()
    .replace(/^(?:ANSI )?(125\d)$/i, 'windows-$1')
    .replace(/^(?:ISO )?8859-?(\d+)$/i, 'iso-8859-$1');
  const encoding = normalizeEncoding(label) ?? '';
  // The lite decoder omits the East Asian encodings.
  return /^(utf-8|windows-|iso-8859-)/.test(encoding) ? encoding : null;
}

/** With no .cpg file, current software writes UTF-8 and older software Windows-1252. */
function decodeValue(bytes: Uint8Array, encoding: string | null): string {
  const text = legacyHookDecode(bytes, encoding ?? 'utf-8').replace(/\0[^]*/, '');
  return !encoding && text.includes('\ufffd') ? decodeValue(bytes, 'windows-1252') : text;
}

function readColumns(header: Uint8Array, encoding: string | null): Column[] {
  const columns: Column[] = [];
  // The first byte of a row is its deletion flag.
  let offset = 1;
  for (let start = DESCRIPTOR_BYTES; start < header.length; start += DESCRIPTOR_BYTES) {
    if (header[start] === HEADER_TERMINATOR) break;
    const name = decodeValue(header.subarray(start, start + COLUMN_TYPE_OFFSET), encoding);
    const type = String.fromCharCode(header[start + COLUMN_TYPE_OFFSET] ?? 0);
    const length = header[start + COLUMN_LENGTH_OFFSET] ?? 0;
    columns.push({ name, offset, length, isNumeric: 'NF'.includes(type) });
    offset += length;
  }
  return columns;
}

function readRow(row: Uint8Array, columns: Column[], encoding: string | null): Row {
  if (row[0] === DELETED_FLAG) return null;
  return Object.fromEntries(
    columns.map(({ name, offset, length, isNumeric }) => {
      const text = decodeValue(row.subarray(offset, offset + length), encoding);
      return [name, isNumeric ? parseFloat(text) : text];
    }),
  );
}

/**
 * The name attributes of a .dbf file. Empty unless it holds `expectedRowCount` whole rows, because
 * the rows cannot be matched to the shapes otherwise.
 */
export async function readDbf(
  bytes: Uint8Array,
  codePage: string,
  expectedRowCount: number,
): Promise<Row[]> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const rowCount = view.getUint32(ROW_COUNT_OFFSET, true);
  const headerLength = view.getUint16(HEADER_LENGTH_OFFSET, true);
  const rowLength = view.getUint16(ROW_LENGTH_OFFSET, true);
  const isComplete = headerLength + rowCount * rowLength <= bytes.length;
  if (rowCount !== expectedRowCount || !isComplete) return [];

  const encoding = parseCodePage(codePage);
  const columns = readColumns(bytes.subarray(0, headerLength), encoding);
  const nameColumns = columns.filter((column) => isNameAttribute(column.name));
  const offsets = Array.from({ length: rowCount }, (_, index) => headerLength + index * rowLength);
  return mapInTimeSlices(offsets, (offset) =>
    readRow(bytes.subarray(offset, offset + rowLength), nameColumns, encoding),
  );
}
