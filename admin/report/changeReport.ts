import {indexById} from '../../domain/collections';
import type {FestivalPack, SetSlot} from '../../domain/festival/schemas';
import {formatInteger} from '../../domain/text/textFormat';
import {getFestivalDate} from '../../domain/time/festivalCalendar';
import {formatDate, formatTimeRange} from '../../domain/time/timeFormat';
import type {ComparableSet} from '../matching/matchRules';
import type {SetChanges} from '../plan/setChanges';
import {formatSection} from './formatSection';

export function formatSetChanges(
  {added, moved, renamed, reinstated, cancelled}: SetChanges,
  {festival, stages}: FestivalPack,
): string[] {
  const stagesById = indexById(stages);

  function formatSlot(slot: SetSlot): string {
    const day = formatDate(getFestivalDate(festival, slot.start), 'EEE d MMM');
    return `${day} ${formatTimeRange(festival, slot)}, ${stagesById.get(slot.stageId)?.name}`;
  }

  function formatSet(set: ComparableSet): string {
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
