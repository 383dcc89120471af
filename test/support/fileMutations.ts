import fc from 'fast-check';

/** Truncations of `content`, and copies of it with up to four bytes substituted. */
export function generateMutations(content: string | Uint8Array): fc.Arbitrary<Uint8Array> {
  const original = Buffer.from(content);
  const offset = fc.noBias(fc.nat(original.length - 1));
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0189-.,e ')));
  const truncations = offset.map((length) => original.subarray(0, length));
  const substitutions = fc
    .array(fc.tuple(offset, byte), { minLength: 1, maxLength: 4 })
    .map((edits) => {
      const bytes = Buffer.from(original);
      for (const [index, value] of edits) bytes[index] = value;
      return bytes;
    });
  return fc.oneof(truncations, substitutions);
}
