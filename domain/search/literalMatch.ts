import {type NormalizedText, normalizeText} from './normalizeText';

/** Best first. In `anyWordOrder`, every word of the query starts some word of the name. */
export const LITERAL_MATCH_KINDS = [
  'exact',
  'prefix',
  'wordPrefix',
  'anyWordOrder',
  'substring',
] as const;
export type LiteralMatchKind = (typeof LITERAL_MATCH_KINDS)[number];

export interface ParsedQuery extends NormalizedText {
  words: string[];
  /** Matches the query from the start of a word, wherever the name has its spaces. */
  wordPrefixPattern: RegExp;
}

export function parseQuery(query: string): ParsedQuery {
  const {spaced, compact} = normalizeText(query);
  return {
    spaced,
    compact,
    words: spaced.trim().split(' '),
    // `compact` holds only letters and digits, so it needs no escaping.
    wordPrefixPattern: new RegExp(` ${compact.split('').join(' *')}`),
  };
}

export function getLiteralMatchKind(
  name: NormalizedText,
  query: ParsedQuery,
): LiteralMatchKind | null {
  const index = name.compact.indexOf(query.compact);
  if (index === 0) {
    return name.compact === query.compact ? 'exact' : 'prefix';
  }
  if (index > 0 && query.wordPrefixPattern.test(name.spaced)) {
    return 'wordPrefix';
  }
  if (query.words.every(word => name.spaced.includes(` ${word}`))) {
    return 'anyWordOrder';
  }
  // Tested with the spaces, so that "tha" does not match across the words of "Velvet Harbour".
  return name.spaced.includes(query.spaced.trim()) ? 'substring' : null;
}

/** For a query without letters or digits, such as "!!!", which is compared as typed. */
export function getSymbolMatchKind(
  name: string,
  symbols: string,
): LiteralMatchKind | null {
  if (name.startsWith(symbols)) {
    return name === symbols ? 'exact' : 'prefix';
  }
  return name.includes(symbols) ? 'substring' : null;
}
