import {groupByKey} from '../domain/collections';

const PLACEHOLDER_PATTERN =
  /^[([]?((artist|act) )?(t\.?b\.?[acd]\.?|to be (announced|confirmed|determined)|(very )?(special|secret|surprise|mystery) (guest|act|set)s?|\?+)[)\]]?( #?\d+| \(.*\))?$/i;

/** Composes accents, drops zero-width spaces, and collapses whitespace and control characters. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replaceAll('\u200b', '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Equal for names that differ only in case, spacing, a final full stop or comma, or the style of apostrophes and dashes. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/(?<=[\p{L}\p{N}])[.,]$/u, '');
}

/** The lower-case words of `name`, without accents or punctuation. */
export function splitIntoWords(name: string): string[] {
  const unaccentedName = name.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
  return unaccentedName.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** True for a name that reserves a slot without identifying an artist, such as "TBA". */
export function isPlaceholderName(name: string): boolean {
  return PLACEHOLDER_PATTERN.test(name);
}

/** Ties resolve in code unit order, so that the result does not depend on the order of rows. */
export function findMostCommon(values: readonly string[]): string | undefined {
  const groups = [...groupByKey(values.toSorted(), value => value).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}

/** Returns a function that maps each of `names` to the most common spelling with the same name key. */
export function createSpellingLookup(
  names: readonly string[],
): (name: string) => string {
  const spellingsByKey = new Map<string, string | undefined>();
  for (const [key, spellings] of groupByKey(names, getNameKey)) {
    spellingsByKey.set(key, findMostCommon(spellings));
  }
  return name => spellingsByKey.get(getNameKey(name)) ?? name;
}
