import {listBigrams} from './closeMatches';
import {type ParsedQuery, parseQuery} from './literalMatch';
import {foldText, replaceStylisedSymbols} from './normalizeText';

const MIN_WORD_SIMILARITY = 0.5;

export interface NameSegment {
  text: string;
  isMatch: boolean;
}

/** A half-open range of string indexes. */
interface TextRange {
  start: number;
  end: number;
}

function findRange(text: string, part: string): TextRange | null {
  const start = text.indexOf(part);
  return start < 0 ? null : {start, end: start + part.length};
}

/** `pattern` starts with the space before a word, which the range leaves out. */
function findWordRange(text: string, pattern: RegExp): TextRange | null {
  const match = pattern.exec(text);
  return match && {start: match.index + 1, end: match.index + match[0].length};
}

/** The words that share most of their bigrams, swapped or not, with the query, or else the most similar word. */
function findSimilarWords(text: string, query: ParsedQuery): TextRange[] {
  const words = Array.from(text.matchAll(/\S+/g), ({0: word, index}) => {
    const bigrams = listBigrams(` ${word} `);
    const shared = bigrams.filter(
      bigram =>
        query.spaced.includes(bigram) ||
        query.spaced.includes(bigram.charAt(1) + bigram.charAt(0)),
    );
    const similarity = shared.length / bigrams.length;
    return {start: index, end: index + word.length, similarity};
  });
  const minSimilarity = Math.min(
    MIN_WORD_SIMILARITY,
    Math.max(...words.map(word => word.similarity)),
  );
  return words.filter(word => word.similarity >= minSimilarity);
}

function findMatchRanges(text: string, query: ParsedQuery): TextRange[] {
  const range =
    findWordRange(text, query.wordPrefixPattern) ??
    findRange(text, query.spaced.trim());
  if (range) {
    return [range];
  }
  const wordRanges = query.words.flatMap(
    word => findWordRange(text, new RegExp(` ${word}`)) ?? [],
  );
  return wordRanges.length === query.words.length
    ? wordRanges
    : findSimilarWords(text, query);
}

/** Maps each of `parts` to whether it starts inside one of `ranges` of the joined parts. */
function markParts(parts: string[], ranges: TextRange[]): boolean[] {
  let offset = 0;
  return parts.map(part => {
    const isMatch = ranges.some(
      ({start, end}) => start < offset + part.length && offset < end,
    );
    offset += part.length;
    return isMatch;
  });
}

/** One flag for each character of `name`. */
function markMatchingCharacters(name: string, query: string): boolean[] {
  const parsedQuery = parseQuery(query);
  if (parsedQuery.compact === '') {
    const range = findRange(name, query.trim());
    return markParts(Array.from(name), range ? [range] : []);
  }
  // Folding can change a character's length ("æ" to "ae"), so each is folded on its own.
  const parts = Array.from(` ${replaceStylisedSymbols(name)}`, foldText);
  const ranges = findMatchRanges(parts.join(''), parsedQuery);
  return markParts(parts, ranges).slice(1);
}

/** Splits the name of a search result into the parts that match `query` and the parts between them. */
export function splitNameByMatch(name: string, query: string): NameSegment[] {
  const flags = markMatchingCharacters(name, query);
  const segments: NameSegment[] = [];
  Array.from(name).forEach((character, index) => {
    const isMatch = flags[index] === true;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({text: character, isMatch});
    }
  });
  return segments;
}
