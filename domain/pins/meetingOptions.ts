import type {LineupEntry} from '../festival/lineupEntry';
import {type FestivalCalendar, toWallClockMs} from '../time/festivalCalendar';
import {containsTime, MINUTE_MS, type TimeInterval} from '../time/units';

/** Time to get into or out of a crowd. */
const SET_MARGIN_MINUTES = 10;
const STEP_MS = 5 * MINUTE_MS;

export interface MeetingOption {
  /** Null for a time that matches no preset. */
  label: string | null;
  meetAt: number;
  detail?: string;
}

function listSetOptions(
  {set, artist}: LineupEntry,
  nowMs: number,
): MeetingOption[] {
  if (set.status === 'cancelled') {
    return [];
  }
  const marginMs = SET_MARGIN_MINUTES * MINUTE_MS;
  return [
    {
      label: 'Before this set',
      meetAt: set.start - marginMs,
      detail: `${SET_MARGIN_MINUTES} min before ${artist.name}`,
    },
    {
      label: 'After this set',
      meetAt: set.end + marginMs,
      detail: `${SET_MARGIN_MINUTES} min after ${artist.name}`,
    },
  ].filter(({meetAt}) => meetAt > nowMs);
}

/** The presets within `period`, which runs from now until the pin expires. */
export function listMeetingOptions(
  period: TimeInterval,
  entry: LineupEntry | null,
): MeetingOption[] {
  return [
    {label: 'Now', meetAt: period.start},
    {label: 'In 15 min', meetAt: period.start + 15 * MINUTE_MS},
    {label: 'In 30 min', meetAt: period.start + 30 * MINUTE_MS},
    ...(entry ? listSetOptions(entry, period.start) : []),
  ].filter(({meetAt}) => containsTime(period, meetAt));
}

/** The five-minute marks on either side of `meetAt`; null for one outside `period`. */
export function getAdjacentMeetingTimes(
  festival: FestivalCalendar,
  period: TimeInterval,
  meetAt: number,
): {earlier: number | null; later: number | null} {
  const fromMs = Math.max(meetAt, period.start);
  const remainderMs = toWallClockMs(festival, fromMs) % STEP_MS;
  const earlier = fromMs - (remainderMs || STEP_MS);
  const later = fromMs - remainderMs + STEP_MS;
  return {
    earlier: containsTime(period, earlier) ? earlier : null,
    later: containsTime(period, later) ? later : null,
  };
}
