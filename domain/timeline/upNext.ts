import {formatWalk, type Walk} from '../geo/walking';
import {
  type FestivalCalendar,
  type FestivalZone,
  getFestivalDate,
} from '../time/festivalCalendar';
import {formatClockTime} from '../time/timeFormat';
import type {Plan} from './plan';
import {getDepartureTime, isReachable, type Visit} from './visits';

/** The next visit of the current programme day, or one that follows on across the day boundary. */
export function findNextVisit(
  festival: FestivalCalendar,
  plan: Plan,
  nowMs: number,
): Visit | null {
  const nextVisit = plan.visits.find(
    visit => isReachable(visit) && visit.arrivalTime > nowMs,
  );
  const isDue =
    nextVisit !== undefined &&
    (nextVisit.entry.date === getFestivalDate(festival, nowMs) ||
      nextVisit.transfer !== null);
  return isDue ? nextVisit : null;
}

/** The planned walk while the previous visit lasts; after it the user can be anywhere. */
export function chooseDepartureWalk(
  {transfer}: Visit,
  walkFromPosition: Walk | null,
  nowMs: number,
): Walk | null {
  const plannedWalk = transfer?.walk ?? null;
  return transfer && nowMs < transfer.origin.end
    ? (plannedWalk ?? walkFromPosition)
    : (walkFromPosition ?? plannedWalk);
}

/** "Leave by 19:54 · 6 min walk", or the start time when there is no walk. */
export function describeDeparture(
  festival: FestivalZone,
  visit: Visit,
  walk: Walk | null,
  nowMs: number,
): string {
  if (!walk || walk.minutes === 0) {
    return `${formatClockTime(festival, visit.start)} at ${visit.entry.stage.name}`;
  }
  const departureTime = getDepartureTime(visit, walk);
  return departureTime <= nowMs
    ? `Leave now · ${formatWalk(walk)}`
    : `Leave by ${formatClockTime(festival, departureTime)} · ${formatWalk(walk)}`;
}
