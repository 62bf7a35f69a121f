import type {LineupEntry} from '../festival/lineupEntry';
import type {Stage} from '../festival/schemas';
import {normalizeText} from '../search/normalizeText';
import {type FestivalCalendar, getFestivalDate} from '../time/festivalCalendar';
import {formatClockTime, formatWeekday} from '../time/timeFormat';

export interface StageStatus {
  stage: Stage;
  rank: number;
  /** False outside the festival's days; `now` and `next` are then null. */
  isLive: boolean;
  now: LineupEntry | null;
  next: LineupEntry | null;
}

/** "Sun " for a time on another programme day than `nowMs`, otherwise empty. */
export function formatDayPrefix(
  festival: FestivalCalendar,
  timeMs: number,
  nowMs: number,
): string {
  return getFestivalDate(festival, timeMs) === getFestivalDate(festival, nowMs)
    ? ''
    : `${formatWeekday(festival, timeMs)} `;
}

/** "Now · June Atlas" and "20:00 · Velvet Harbour", or why there is neither. */
export function describeStageStatus(
  festival: FestivalCalendar,
  {isLive, now, next}: StageStatus,
  nowMs: number,
): {nowText: string | null; nextText: string} {
  const nowText = now && `Now · ${now.artist.name}`;
  if (!next) {
    return {nowText, nextText: isLive ? 'No more sets' : 'Not live'};
  }
  const {start} = next.set;
  const time =
    formatDayPrefix(festival, start, nowMs) + formatClockTime(festival, start);
  return {nowText, nextText: `${time} · ${next.artist.name}`};
}

/** Ignores case, accents, spaces and punctuation. */
export function filterStages(
  statuses: readonly StageStatus[],
  query: string,
): StageStatus[] {
  const {compact} = normalizeText(query);
  return statuses.filter(({stage}) =>
    normalizeText(stage.name).compact.includes(compact),
  );
}
