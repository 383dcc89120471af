import { parseJson } from './document';
import type { FileStorage, KeyValueStorage } from '../core/device';

/** One stored JSON text. An interrupted write leaves either the old text or the new one. */
export interface TextStorage {
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
}

export const TEMPORARY_SUFFIX = '.tmp';

export function createKeyTextStorage(storage: KeyValueStorage, key: string): TextStorage {
  return {
    readText: () => storage.getItem(key),
    writeText: (text) => storage.setItem(key, text),
  };
}

/** A move deletes its target first, so an interrupted one leaves the temporary file as the only copy. */
export function createFileTextStorage(storage: FileStorage, path: string): TextStorage {
  const temporaryPath = path + TEMPORARY_SUFFIX;

  /** Null when the temporary file is missing or partial. */
  async function readTemporaryText(): Promise<string | null> {
    const text = await storage.readText(temporaryPath);
    return text === null || parseJson(text) === undefined ? null : text;
  }

  async function hasInterruptedMove(): Promise<boolean> {
    return (await readTemporaryText()) !== null && (await storage.readText(path)) === null;
  }

  return {
    readText: async () => (await storage.readText(path)) ?? readTemporaryText(),
    async writeText(text) {
      if (await hasInterruptedMove()) await storage.moveFile(temporaryPath, path);
      await storage.writeText(temporaryPath, text);
      await storage.moveFile(temporaryPath, path);
    },
  };
}
