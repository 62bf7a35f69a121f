import type {LineupEntry} from '../festival/lineupEntry';

export type ListRow =
  | {kind: 'heading'; key: string; label: string; isOnNow: boolean}
  | {kind: 'set'; key: string; entry: LineupEntry; query?: string};

export interface ListSection {
  label: string;
  isOnNow: boolean;
  entries: readonly LineupEntry[];
  /** Set for search results, whose rows highlight it. */
  query?: string;
}

/** Each section becomes a heading followed by its sets. `keyPrefix` tells equal labels in one list apart. */
export function flattenSections(
  keyPrefix: string,
  sections: readonly ListSection[],
): ListRow[] {
  const rows: ListRow[] = [];
  for (const {label, isOnNow, entries, query} of sections) {
    const key = keyPrefix + label;
    rows.push({kind: 'heading', key, label, isOnNow});
    // The list keeps its first visible key in place, and must not follow a set into another section.
    entries.forEach(entry =>
      rows.push({kind: 'set', key: key + entry.set.id, entry, query}),
    );
  }
  return rows;
}
