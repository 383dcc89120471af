interface Sliceable<Chunk> {
  length: number;
  slice(start: number, end: number): Chunk;
}

export function splitIntoChunks<Chunk>(items: Sliceable<Chunk>, chunkLength: number): Chunk[] {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}
