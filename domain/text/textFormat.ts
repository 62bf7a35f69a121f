/** "40,000" */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 set", "4,034 sets" */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "Mina, Jonas and Priya"; above `maxNameCount`, "Mina, Jonas and 3 others". */
export function formatNameList(
  names: readonly string[],
  maxNameCount: number = 3,
): string {
  const shownCount = maxNameCount - 1;
  const items =
    names.length > maxNameCount
      ? [...names.slice(0, shownCount), `${names.length - shownCount} others`]
      : names;
  if (items.length <= 1) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the parts that are present: "Meridian · 20:00–21:00". */
export function joinDetails(
  parts: readonly (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Puts a no-break space between a number and its unit. For display only: it would lengthen an SMS. */
export function preventUnitBreaks(text: string): string {
  return text.replace(/(\d) (min|h|k?m)\b/g, '$1\u00a0$2');
}

const LEADING_PUNCTUATION = /^[!-/:-@[-`{-~‘’“”–—]+/;

/** The first character of up to `maxCount` words, upper-cased. A name made of punctuation keeps it. */
export function getInitials(name: string, maxCount: number): string {
  const words = name
    .split(/\s+/)
    .map(word => word.replace(LEADING_PUNCTUATION, ''))
    .filter(word => word !== '');
  return (words.length > 0 ? words : [name.trim()])
    .slice(0, maxCount)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

const MAX_NAME_LENGTH = 11;

/** Keeps a name short enough that the text after it is never cut off. */
export function shortenName(
  name: string,
  maxLength: number = MAX_NAME_LENGTH,
): string {
  const characters = Array.from(name);
  return characters.length <= maxLength
    ? name
    : `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}

/** By UTF-16 code unit, so that the order is the same in every locale. */
export function compareTexts(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
