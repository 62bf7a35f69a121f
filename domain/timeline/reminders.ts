import {formatWalk} from '../geo/walking';
import {joinDetails} from '../text/textFormat';
import type {FestivalZone} from '../time/festivalCalendar';
import {formatClockTime} from '../time/timeFormat';
import {MINUTE_MS} from '../time/units';
import type {Plan, Visit} from './planModel';
import {getDepartureTime} from './visits';

interface Reminder {
  setId: string;
  triggerAt: number;
  title: string;
  body: string;
}

/** Names clock times, not "in 10 min", because the system can deliver a notification late. */
function createReminder(
  festival: FestivalZone,
  visit: Visit,
  leadMinutes: number,
): Reminder {
  const {set, artist, stage} = visit.entry;
  const walk = visit.transfer?.walk ?? null;
  const departureTime = getDepartureTime(visit, walk);
  const startText = formatClockTime(festival, visit.start);
  return {
    setId: set.id,
    triggerAt: departureTime - leadMinutes * MINUTE_MS,
    title:
      visit.start === set.start
        ? `${artist.name} starts at ${startText}`
        : `Join ${artist.name} at ${startText}`,
    body:
      walk && walk.minutes > 0
        ? joinDetails([
            `Leave by ${formatClockTime(festival, departureTime)}`,
            `${formatWalk(walk)} to ${stage.name}`,
          ])
        : `At ${stage.name}`,
  };
}

/** One reminder for the first visit of each planned set, earliest first. */
export function listReminders(
  festival: FestivalZone,
  plan: Plan,
  leadMinutes: number,
): Reminder[] {
  return plan.entries
    .flatMap(({visits}) => visits.slice(0, 1))
    .map(visit => createReminder(festival, visit, leadMinutes))
    .sort((left, right) => left.triggerAt - right.triggerAt);
}
