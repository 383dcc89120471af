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

export function createFileTextStorage(storage: FileStorage, path: string): TextStorage {
  const temporaryPath = path + TEMPORARY_SUFFIX;

  /** Completes a move that was interrupted after it deleted `path`. */
  async function recoverTemporaryFile(): Promise<string | null> {
    const text = await storage.readText(temporaryPath);
    if (text === null || parseJson(text) === undefined) return null;
    await storage.moveFile(temporaryPath, path);
    return text;
  }

  return {
    readText: async () => (await storage.readText(path)) ?? recoverTemporaryFile(),
    async writeText(text) {
      await storage.writeText(temporaryPath, text);
      await storage.moveFile(temporaryPath, path);
    },
  };
}
