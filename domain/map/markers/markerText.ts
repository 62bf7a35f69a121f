const MAX_NAME_LENGTH = 11;

/** Keeps a label's name short enough that the time after it is never cut off. */
export function shortenName(name: string): string {
  const characters = Array.from(name);
  return characters.length <= MAX_NAME_LENGTH
    ? name
    : `${characters
        .slice(0, MAX_NAME_LENGTH - 1)
        .join('')
        .trimEnd()}…`;
}
