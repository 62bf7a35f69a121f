import type {LineupEntry} from '../festival/lineupEntry';
import {type FestivalZone, toWallClockMs} from '../time/festivalCalendar';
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

function listSetOptions({set, artist}: LineupEntry): MeetingOption[] {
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
  ];
}

/**
 * The presets within `period`, which runs from now until the pin expires. `selected` is always
 * listed and keeps its time, so that the pin gets the time that the user saw.
 */
export function listMeetingOptions(
  period: TimeInterval,
  entry: LineupEntry | null,
  selected: MeetingOption | null,
): MeetingOption[] {
  const options = [
    {label: 'Now', meetAt: period.start},
    {label: 'In 15 min', meetAt: period.start + 15 * MINUTE_MS},
    {label: 'In 30 min', meetAt: period.start + 30 * MINUTE_MS},
    ...(entry ? listSetOptions(entry) : []),
  ]
    .filter(({meetAt}) => containsTime(period, meetAt))
    .map(option => (option.label === selected?.label ? selected : option));
  return selected && !options.includes(selected)
    ? [...options, selected]
    : options;
}

/** The five-minute marks on either side of `meetAt`; null for one outside `period`. */
export function getAdjacentMeetingTimes(
  festival: FestivalZone,
  period: TimeInterval,
  meetAt: number,
): {earlier: MeetingOption | null; later: MeetingOption | null} {
  const createOption = (timeMs: number): MeetingOption | null =>
    containsTime(period, timeMs) ? {label: null, meetAt: timeMs} : null;
  const fromMs = Math.max(meetAt, period.start);
  const remainderMs = toWallClockMs(festival, fromMs) % STEP_MS;
  return {
    earlier: createOption(fromMs - (remainderMs || STEP_MS)),
    later: createOption(fromMs - remainderMs + STEP_MS),
  };
}
