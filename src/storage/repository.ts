import type { z } from 'zod';

import { parseDocument, serializeDocument } from './document';
import type { TextStorage } from './textStorage';

/** Returns the valid part of `data`, which is undefined on first use, and appends the rest to `rejected`. */
export type DataParser<Data> = (data: unknown, rejected: unknown[]) => Data;

export interface Repository<Data> {
  emptyData: Data;
  /** Rejects on a read error or a newer format; unreadable content is quarantined instead. */
  loadData(): Promise<{ data: Data; rejectedCount: number }>;
  saveData(data: Data): Promise<void>;
  /** Makes the next save drop the quarantined records. */
  clearQuarantine(): void;
}

export function createRepository<Data>(
  storage: TextStorage,
  parseData: DataParser<Data>,
): Repository<Data> {
  let quarantine: unknown[] = [];
  return {
    emptyData: parseData(undefined, []),
    async loadData() {
      const text = await storage.readText();
      const document = text === null ? null : parseDocument(text);
      const rejected: unknown[] = text !== null && document === null ? [text] : [];
      const data = parseData(document?.data, rejected);
      quarantine = [...(document?.quarantine ?? []), ...rejected];
      return { data, rejectedCount: rejected.length };
    },
    saveData: (data) => storage.writeText(serializeDocument(data, quarantine)),
    clearQuarantine() {
      quarantine = [];
    },
  };
}

/** A parser for an array that validates each record separately. */
export function createListParser<Item>(schema: z.ZodType<Item>): DataParser<Item[]> {
  return (data = [], rejected) => {
    const records: unknown[] = Array.isArray(data) ? data : [data];
    return records.flatMap((record) => {
      const result = schema.safeParse(record);
      if (!result.success) rejected.push(record);
      return result.success ? [result.data] : [];
    });
  };
}
