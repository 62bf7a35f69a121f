import type {LineupSet} from '../festival/schemas';
import type {FestivalDay} from '../time/festivalCalendar';

export interface LineupDay extends FestivalDay {
  /** The sets that start on this day, in time order. */
  sets: LineupSet[];
}

/** Binary search for the index of the first set that starts at or after `timeMs`. */
function findStartIndex(sets: readonly LineupSet[], timeMs: number): number {
  let low = 0;
  let high = sets.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sets[middle]?.start ?? timeMs) < timeMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** `sets` are in time order. A day without sets, such as one between two weekends, is left out. */
export function listLineupDays(
  days: readonly FestivalDay[],
  sets: readonly LineupSet[],
): LineupDay[] {
  return days
    .map(day => ({
      ...day,
      sets: sets.slice(
        findStartIndex(sets, day.start),
        findStartIndex(sets, day.end),
      ),
    }))
    .filter(day => day.sets.length > 0);
}

/** The current day, else the next one; after the festival, the first. */
export function findDefaultDay(
  days: readonly LineupDay[],
  nowMs: number,
): LineupDay | null {
  return days.find(day => nowMs < day.end) ?? days[0] ?? null;
}
