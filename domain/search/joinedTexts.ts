/** Many short texts in one string, because one native scan is far faster on Hermes than a call per text. */
export interface JoinedTexts {
  text: string;
  /** The index of the source text at each offset of `text`. */
  indexesByOffset: Uint32Array;
}

/** No item of `texts` may contain a line break. */
export function joinTexts(texts: readonly string[]): JoinedTexts {
  const text = texts.join('\n');
  const indexesByOffset = new Uint32Array(text.length);
  let offset = 0;
  texts.forEach(({length}, index) => {
    indexesByOffset.fill(index, offset, offset + length);
    offset += length + 1;
  });
  return {text, indexesByOffset};
}

/** The indexes of the texts that contain `part`, ascending. `part` must not be empty. */
export function findTextIndexes(
  {text, indexesByOffset}: JoinedTexts,
  part: string,
): number[] {
  const indexes: number[] = [];
  let previousIndex = -1;
  let offset = text.indexOf(part);
  while (offset >= 0) {
    const index = indexesByOffset[offset] ?? previousIndex;
    if (index !== previousIndex) {
      indexes.push(index);
      previousIndex = index;
    }
    offset = text.indexOf(part, offset + part.length);
  }
  return indexes;
}
