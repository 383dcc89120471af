// fflate neither exposes nor verifies checksums, and a flipped bit in a .shp file moves a field.

const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_BYTES = 46;
const CHECKSUM_OFFSET = 16;
const CRC32_POLYNOMIAL = 0xedb88320;

const CRC32_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? CRC32_POLYNOMIAL : 0);
  }
  return remainder;
});

/** Extends `checksum`, which is 0 for no data, by `bytes`. The result is a signed CRC-32. */
export function updateChecksum(checksum: number, bytes: Uint8Array): number {
  return ~bytes.reduce(
    (crc, byte) => (CRC32_TABLE[(crc ^ byte) & 0xff] ?? 0) ^ (crc >>> 8),
    ~checksum,
  );
}

/** The checksums in the central directory, which is at the end of the archive. */
export function readChecksums(archive: Uint8Array, entryCount: number): Set<number> {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const checksums: number[] = [];
  for (let offset = archive.length - CENTRAL_HEADER_BYTES; offset >= 0; offset--) {
    if (view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE) continue;
    checksums.push(view.getInt32(offset + CHECKSUM_OFFSET, true));
    if (checksums.length === entryCount) break;
  }
  return new Set(checksums);
}
