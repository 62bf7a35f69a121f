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

export function formatSetChanges(
  {added, moved, renamed, reinstated, cancelled}: SetChanges,
  festival: Festival,
): string[] {
  function formatSlot(set: PublishedSet): string {
    const date = getFestivalDate(festival, set.start);
    const day = `${formatWeekday(festival, set.start)} ${formatDate(date, 'd MMM')}`;
    return `${day} ${formatTimeRange(festival, set)}, ${set.stageName}`;
  }

  function formatSet(set: PublishedSet): string {
    return `${set.artistName}: ${formatSlot(set)}`;
  }

  return [
    ...formatSection('Added', added.map(formatSet)),
    ...formatSection(
      'Moved',
      moved.map(
        ({before, after}) =>
          `${after.artistName}: ${formatSlot(before)} → ${formatSlot(after)}`,
      ),
    ),
    ...formatSection(
      'Renamed',
      renamed.map(
        ({before, after}) => `${before.artistName} → ${formatSet(after)}`,
      ),
    ),
    ...formatSection('Reinstated', reinstated.map(formatSet)),
    ...formatSection('Cancelled', cancelled.map(formatSet)),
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
