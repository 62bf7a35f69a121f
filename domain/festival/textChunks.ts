/** At 3 UTF-8 bytes per UTF-16 code unit, a chunk stays under the 1 MB limit of a stored value. */
const MAX_CHUNK_LENGTH = 250_000;

/**
 * Splits `text` for `festivalSnapshots` documents and for phone storage; `join('')` restores it.
 * No chunk ends inside a surrogate pair, which UTF-8 cannot encode.
 */
export function splitIntoChunks(
  text: string,
  maxLength: number = MAX_CHUNK_LENGTH,
): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const chunk = text.slice(startIndex, startIndex + maxLength);
    const endsInsidePair =
      chunk.length === maxLength && /[\ud800-\udbff]/.test(chunk.slice(-1));
    const completeChunk = endsInsidePair ? chunk.slice(0, -1) : chunk;
    chunks.push(completeChunk);
    startIndex += completeChunk.length;
  }
  return chunks;
}
