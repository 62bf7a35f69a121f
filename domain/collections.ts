export function indexById<Item extends {id: string}>(
  items: readonly Item[],
): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    itemsById.set(item.id, item);
  }
  return itemsById;
}

/** Equivalent to `Map.groupBy`, which Hermes lacks. */
export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** A stable ascending sort that compares only the distinct keys, so it takes linear time when there are few. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item[] {
  const groups = [...groupByKey(items, getKey)].sort(
    (first, second) => first[0] - second[0],
  );
  return groups.flatMap(group => group[1]);
}

/** Merges two sorted lists in linear time. Sorting their concatenation is far slower on Hermes. */
export function mergeSorted<Item extends object>(
  first: readonly Item[],
  second: readonly Item[],
  compareItems: (left: Item, right: Item) => number,
): Item[] {
  const merged: Item[] = [];
  let secondIndex = 0;
  for (const item of first) {
    let other = second[secondIndex];
    while (other && compareItems(other, item) < 0) {
      merged.push(other);
      secondIndex += 1;
      other = second[secondIndex];
    }
    merged.push(item);
  }
  return merged.concat(second.slice(secondIndex));
}
