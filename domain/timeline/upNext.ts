import {formatWalk, type Walk} from '../geo/walking';
import {
  type FestivalCalendar,
  type FestivalZone,
  getFestivalDate,
} from '../time/festivalCalendar';
import {formatClockTime} from '../time/timeFormat';
import type {Plan, Visit} from './planModel';
import {getDepartureTime, isReachable} from './visits';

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

interface Departure {
  /** "Leave by 19:54", or the start time and stage when there is no walk. */
  headline: string;
  walkText: string | null;
}

/** Uses the planned walk while the previous visit lasts. After it, the user can be anywhere. */
export function describeDeparture(
  festival: FestivalZone,
  visit: Visit,
  walkFromPosition: Walk | null,
  nowMs: number,
): Departure {
  const {entry, start, transfer} = visit;
  const plannedWalk = transfer?.walk;
  const walk =
    transfer && nowMs < transfer.origin.end
      ? (plannedWalk ?? walkFromPosition)
      : (walkFromPosition ?? plannedWalk);
  if (!walk || walk.minutes === 0) {
    const headline = `${formatClockTime(festival, start)} at ${entry.stage.name}`;
    return {headline, walkText: null};
  }
  const departureTime = getDepartureTime(visit, walk);
  return {
    headline:
      departureTime <= nowMs
        ? 'Leave now'
        : `Leave by ${formatClockTime(festival, departureTime)}`,
    walkText:
      walk === plannedWalk ? formatWalk(walk) : `${formatWalk(walk)} from here`,
  };
}
