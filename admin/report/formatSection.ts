import {formatInteger} from '../../domain/text/textFormat';

/** A heading with the item count, then the indented items. Returns no lines when there are no items. */
export function formatSection(
  heading: string,
  items: readonly string[],
): string[] {
  if (items.length === 0) {
    return [];
  }
  return [
    `${heading} (${formatInteger(items.length)}):`,
    ...items.map(item => `  ${item}`),
    '',
  ];
}
