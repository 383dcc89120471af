import { z } from 'zod';

/** The version of every stored document and of the backup file. */
export const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`formatVersion is ${formatVersion}, but this release reads up to ${FORMAT_VERSION}`);
    this.name = 'NewerFormatError';
  }
}

export interface StoredDocument {
  data: unknown;
  /** Records that failed validation. Every save carries them along unchanged. */
  quarantine: unknown[];
}

const versionSchema = z.object({ formatVersion: z.int().positive() });
const documentSchema = versionSchema.extend({
  data: z.unknown().nonoptional(),
  quarantine: z.array(z.unknown()).catch([]),
});

/** Undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Null when `text` is not a document. Throws NewerFormatError for a later release's document. */
export function parseDocument(text: string): StoredDocument | null {
  const json = parseJson(text);
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion;
  if (formatVersion && formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  return documentSchema.safeParse(json).data ?? null;
}

export function serializeDocument(data: unknown, quarantine: readonly unknown[] = []): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data, quarantine });
}
