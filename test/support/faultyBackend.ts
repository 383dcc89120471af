import { createMemoryBackend } from '../../dev/fakes/storage';

/** A memory backend, on a copy of `entries`, whose operations reject while a predicate is true. */
export function createFaultyBackend(entries: ReadonlyMap<string, string> = new Map()) {
  const memory = createMemoryBackend(new Map(entries));
  const backend = {
    ...memory,
    shouldFailRead: (_key: string) => false,
    /** `value` is null for a removal. */
    shouldFailWrite: (_key: string, _value: string | null) => false,
    async getItem(key: string) {
      if (backend.shouldFailRead(key)) throw new Error(`read of ${key} failed`);
      return memory.getItem(key);
    },
    async setItem(key: string, value: string) {
      if (backend.shouldFailWrite(key, value)) throw new Error(`write of ${key} failed`);
      await memory.setItem(key, value);
    },
    async removeItem(key: string) {
      if (backend.shouldFailWrite(key, null)) throw new Error(`removal of ${key} failed`);
      await memory.removeItem(key);
    },
    /** Removals still succeed on a full disk. */
    setDiskFull(isFull: boolean) {
      backend.shouldFailWrite = (_key, value) => isFull && value !== null;
    },
    getStoredText: () => [...memory.entries.values()].join('\n'),
  };
  return backend;
}

export type FaultyBackend = ReturnType<typeof createFaultyBackend>;

/**
 * Runs `operation` on a copy of `source` once for each of its writes, failing that write and all
 * later ones as a kill would. Returns what each run left; the last run was not interrupted.
 */
export async function killAtEachWrite(
  source: FaultyBackend,
  operation: (backend: FaultyBackend) => Promise<unknown>,
): Promise<FaultyBackend[]> {
  const results: FaultyBackend[] = [];
  let isKilled: boolean;
  do {
    const backend = createFaultyBackend(source.entries);
    let writeCount = 0;
    isKilled = false;
    backend.shouldFailWrite = () => {
      writeCount += 1;
      isKilled = writeCount > results.length;
      return isKilled;
    };
    await operation(backend).catch((error) => {
      if (!isKilled) throw error;
    });
    results.push(createFaultyBackend(backend.entries));
  } while (isKilled);
  return results;
}
