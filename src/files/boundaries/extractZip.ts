import { Unzip, type UnzipFile, UnzipInflate, unzipSync } from 'fflate';

import { BoundaryImportError } from './boundaryImportError';
import { splitIntoChunks } from './chunks';
import { readChecksums, updateChecksum } from './zipChecksums';
import { mapInTimeSlices } from '../../core/tasks';

/** Shared by an archive and the archives inside it. */
export interface UnpackQuota {
  remainingBytes: number;
}

/** DEFLATE expands at most 1032 times, so one chunk inflates to about 8 MB at most. */
const CHUNK_BYTES = 8192;

export function isZip(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
}

function readDeclaredSizes(archive: Uint8Array): number[] {
  const sizes: number[] = [];
  unzipSync(archive, {
    filter: ({ originalSize }) => {
      sizes.push(originalSize);
      return false;
    },
  });
  return sizes;
}

function assertWithinQuota(byteCount: number, quota: UnpackQuota): void {
  if (byteCount > quota.remainingBytes) throw new BoundaryImportError('unpacked_too_large');
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The result fills as the archive is pushed. The quota counts real sizes, not declared ones. */
function startInflating(file: UnzipFile, quota: UnpackQuota) {
  const entry = { path: file.name, chunks: [] as Uint8Array[], checksum: 0, isComplete: false };
  file.ondata = (error, chunk, isFinal) => {
    if (error) throw error;
    assertWithinQuota(chunk.length, quota);
    quota.remainingBytes -= chunk.length;
    entry.chunks.push(chunk);
    entry.checksum = updateChecksum(entry.checksum, chunk);
    entry.isComplete = isFinal;
  };
  file.start();
  return entry;
}

/** The contents of the selected entries, by path. Throws when the archive is damaged. */
export async function extractZip(
  archive: Uint8Array,
  isSelectedPath: (path: string) => boolean,
  quota: UnpackQuota,
): Promise<Map<string, Uint8Array>> {
  const declaredSizes = readDeclaredSizes(archive);
  const declaredByteCount = declaredSizes.reduce((sum, size) => sum + size, 0);
  assertWithinQuota(declaredByteCount, quota);

  let entryCount = 0;
  const entries: ReturnType<typeof startInflating>[] = [];
  const unzip = new Unzip((file) => {
    entryCount++;
    if (isSelectedPath(file.name)) entries.push(startInflating(file, quota));
  });
  unzip.register(UnzipInflate);
  const chunks = splitIntoChunks(archive, CHUNK_BYTES);
  await mapInTimeSlices(chunks, (chunk, index) => unzip.push(chunk, index === chunks.length - 1));
  if (entryCount < declaredSizes.length) {
    throw new Error(`ZIP has ${entryCount} entries, expected ${declaredSizes.length}`);
  }

  const checksums = readChecksums(archive, declaredSizes.length);
  const corruptEntry = entries.find((entry) => !entry.isComplete || !checksums.has(entry.checksum));
  if (corruptEntry) throw new Error(`CRC-32 mismatch in ZIP entry ${corruptEntry.path}`);
  return new Map(entries.map((entry) => [entry.path, concatenateChunks(entry.chunks)]));
}
