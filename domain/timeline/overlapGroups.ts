import type {PlanEntry} from './planModel';

const MIN_GROUP_SIZE = 3;

/** Groups of three or more sets that all play at one moment. A set belongs to at most one group. */
export function findOverlapGroups(
  entries: readonly PlanEntry[],
): PlanEntry[][] {
  const groups: PlanEntry[][] = [];
  let group: PlanEntry[] = [];
  for (const entry of entries.filter(({set}) => set.status !== 'cancelled')) {
    const runningEntries = group.filter(({set}) => set.end > entry.set.start);
    if (
      runningEntries.length < group.length &&
      group.length >= MIN_GROUP_SIZE
    ) {
      groups.push(group);
      group = [entry];
    } else {
      group = runningEntries.concat(entry);
    }
  }
  return group.length >= MIN_GROUP_SIZE ? [...groups, group] : groups;
}
