import type { FileStorage, KeyValueStorage } from '../../src/core/device';

/** The part of AsyncStorage that the fake storage is built on. */
export interface StorageBackend extends KeyValueStorage {
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

const KEY_PREFIX = 'dev/keys/';
const FILE_PREFIX = 'dev/files/';

export function createMemoryBackend(entries = new Map<string, string>()) {
  return {
    entries,
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}

export function createFakeKeyValueStorage(backend: StorageBackend): KeyValueStorage {
  return {
    getItem: (key) => backend.getItem(KEY_PREFIX + key),
    setItem: (key, value) => backend.setItem(KEY_PREFIX + key, value),
  };
}

/** Writes and moves take several backend operations, so they can be interrupted as real ones can. */
export function createFakeFileStorage(backend: StorageBackend): FileStorage {
  return {
    readText: (path) => backend.getItem(FILE_PREFIX + path),
    async writeText(path, text) {
      await backend.setItem(FILE_PREFIX + path, text.slice(0, 10));
      await backend.setItem(FILE_PREFIX + path, text);
    },
    async moveFile(sourcePath, targetPath) {
      const text = await backend.getItem(FILE_PREFIX + sourcePath);
      if (text === null) throw new Error(`sourcePath ${sourcePath} does not exist`);
      await backend.removeItem(FILE_PREFIX + targetPath);
      await backend.setItem(FILE_PREFIX + targetPath, text);
      await backend.removeItem(FILE_PREFIX + sourcePath);
    },
    deleteFile: (path) => backend.removeItem(FILE_PREFIX + path),
    async listFiles(directory) {
      const prefix = `${FILE_PREFIX}${directory}/`;
      const keys = await backend.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
