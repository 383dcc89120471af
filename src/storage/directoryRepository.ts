import type { z } from 'zod';

import { parseDocument, serializeDocument } from './document';
import { createFileTextStorage, TEMPORARY_SUFFIX } from './textStorage';
import type { FileStorage } from '../core/device';
import { mapInTimeSlices } from '../core/tasks';

/** Large records, one file each, read only when they are needed. */
export interface DirectoryRepository<Item> {
  /** Null when the file is missing or invalid. */
  loadItem(key: string): Promise<Item | null>;
  saveItem(key: string, item: Item): Promise<void>;
  deleteItems(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<string[]>;
}

export function createDirectoryRepository<Item>(
  storage: FileStorage,
  directory: string,
  schema: z.ZodType<Item>,
): DirectoryRepository<Item> {
  const getPath = (key: string) => `${directory}/${key}.json`;
  return {
    async loadItem(key) {
      const text = await createFileTextStorage(storage, getPath(key)).readText();
      return text === null ? null : (schema.safeParse(parseDocument(text)?.data).data ?? null);
    },
    saveItem: (key, item) =>
      createFileTextStorage(storage, getPath(key)).writeText(serializeDocument(item)),
    async deleteItems(keys) {
      await mapInTimeSlices(keys, async (key) => {
        await storage.deleteFile(getPath(key) + TEMPORARY_SUFFIX);
        await storage.deleteFile(getPath(key));
      });
    },
    async listKeys() {
      const fileNames = await storage.listFiles(directory);
      return [...new Set(fileNames.map((fileName) => fileName.replace(/\.json.*$/, '')))];
    },
  };
}
