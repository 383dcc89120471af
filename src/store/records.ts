interface Identified {
  id: string;
}

export function updateRecord<Item extends Identified>(
  records: readonly Item[],
  id: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function removeRecord<Item extends Identified>(
  records: readonly Item[],
  id: string,
): Item[] {
  return records.filter((record) => record.id !== id);
}

/** The `candidates` whose id is neither in `records` nor earlier in `candidates`. */
export function listNewRecords<Item extends Identified>(
  records: readonly Identified[],
  candidates: readonly Item[],
): Item[] {
  const knownIds = new Set(records.map((record) => record.id));
  return candidates.filter(({ id }) => {
    const isNew = !knownIds.has(id);
    knownIds.add(id);
    return isNew;
  });
}

export function appendNewRecords<Item extends Identified>(
  records: readonly Item[],
  candidates: readonly Item[],
): Item[] {
  return [...records, ...listNewRecords(records, candidates)];
}
