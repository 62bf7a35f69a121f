import type {TimeInterval} from '../time/units';

export interface LaneAssignment<Item> {
  item: Item;
  laneIndex: number;
  /** The lanes that the item's group of overlapping items needs. */
  laneCount: number;
}

/** Splits `items`, which are in order of start, wherever none of them is running. */
function groupOverlappingItems<Item extends TimeInterval>(
  items: readonly Item[],
): Item[][] {
  const groups: Item[][] = [];
  let groupEnd = -Infinity;
  for (const item of items) {
    if (item.start >= groupEnd) {
      groups.push([]);
    }
    groups[groups.length - 1]?.push(item);
    groupEnd = Math.max(groupEnd, item.end);
  }
  return groups;
}

/** Gives each of `items`, which are in order of start, the first free lane. */
export function assignLanes<Item extends TimeInterval>(
  items: readonly Item[],
): LaneAssignment<Item>[] {
  return groupOverlappingItems(items).flatMap(group => {
    const laneEnds: number[] = [];
    const placements = group.map(item => {
      const freeIndex = laneEnds.findIndex(end => end <= item.start);
      const laneIndex = freeIndex < 0 ? laneEnds.length : freeIndex;
      laneEnds[laneIndex] = item.end;
      return {item, laneIndex};
    });
    return placements.map(({item, laneIndex}) => ({
      item,
      laneIndex,
      laneCount: laneEnds.length,
    }));
  });
}
