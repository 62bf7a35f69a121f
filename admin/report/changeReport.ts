import {groupByKey} from '../../domain/collections';
import type {Festival} from '../../domain/festival/schemas';
import {formatInteger} from '../../domain/text/textFormat';
import {getFestivalDate} from '../../domain/time/festivalCalendar';
import {
  formatDate,
  formatTimeRange,
  formatWeekday,
} from '../../domain/time/timeFormat';
import type {PublishedSet} from '../matching/publishedSets';
import type {PublishPlan} from '../plan/planPublish';
import type {SetChanges} from '../plan/setChanges';
import {formatSection} from './formatSection';

function formatSlot(set: PublishedSet, festival: Festival): string {
  const date = formatDate(getFestivalDate(festival, set.start), 'd MMM');
  return `${formatWeekday(festival, set.start)} ${date} ${formatTimeRange(festival, set)}, ${set.stageName}`;
}

function formatSet(set: PublishedSet, festival: Festival): string {
  return `${set.artistName}: ${formatSlot(set, festival)}`;
}

function formatSetSection(
  heading: string,
  sets: readonly PublishedSet[],
  festival: Festival,
): string[] {
  return formatSection(
    heading,
    sets.map(set => formatSet(set, festival)),
  );
}

export function formatSkippedSets({skippedSets, next}: PublishPlan): string[] {
  return formatSetSection(
    'Unchanged because of an invalid row',
    skippedSets,
    next.festival,
  );
}

export function formatSetChanges(
  {added, moved, renamed, reinstated, cancelled}: SetChanges,
  festival: Festival,
): string[] {
  const movedLines = moved.map(
    ({before, after}) =>
      `${formatSet(before, festival)} → ${formatSlot(after, festival)}`,
  );
  const renamedLines = renamed.map(
    ({before, after}) => `${before.artistName} → ${formatSet(after, festival)}`,
  );
  return [
    ...formatSetSection('Added', added, festival),
    ...formatSection('Moved', movedLines),
    ...formatSection('Renamed', renamedLines),
    ...formatSetSection('Reinstated', reinstated, festival),
    ...formatSetSection('Cancelled', cancelled, festival),
  ];
}

export function formatChangeCounts(changes: SetChanges): string {
  const counts = Object.entries(changes).map(
    ([kind, sets]) => `${formatInteger(sets.length)} ${kind}`,
  );
  return `Sets: ${counts.join(', ')}`;
}

/** Also shows the changes that affect no set, such as genres or the map. */
export function formatWriteCounts({
  atomicWrites,
  deferredCommits,
}: PublishPlan): string {
  const writes = [...atomicWrites, ...deferredCommits.flat()];
  const counts = [...groupByKey(writes, write => write.collection)].map(
    ([collection, {length}]) => `${collection} ${formatInteger(length)}`,
  );
  return `Changed records: ${counts.join(', ') || 'festival details only'}`;
}
