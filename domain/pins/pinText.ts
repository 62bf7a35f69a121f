import type {FestivalPack} from '../festival/schemas';
import {formatDistance, formatWalk, type Walk} from '../geo/walking';
import {describePoint} from '../map/describePoint';
import {joinDetails} from '../text/textFormat';
import type {FestivalZone} from '../time/festivalCalendar';
import {
  formatClockTime,
  formatDuration,
  formatTimeAgo,
} from '../time/timeFormat';
import {getMinutesUntil, MINUTE_MS} from '../time/units';
import {getDepartureTime} from './departureReminder';
import type {PinContent} from './pinDraft';
import {formatPinLink, type PinLink} from './pinLink';
import {isAtPin} from './pinReplies';

/** "Meet Mina at 21:10", or only `subject` for a pin without a meeting time. */
export function formatMeeting(
  festival: FestivalZone,
  subject: string,
  meetAt: number | null,
): string {
  return meetAt === null
    ? subject
    : `${subject} at ${formatClockTime(festival, meetAt)}`;
}

/** "in 25 min", "now", "5 min ago" */
export function formatTimeUntil(timeMs: number, nowMs: number): string {
  if (timeMs - nowMs >= MINUTE_MS) {
    return `in ${formatDuration(getMinutesUntil(timeMs, nowMs))}`;
  }
  return nowMs - timeMs < MINUTE_MS ? 'now' : formatTimeAgo(timeMs, nowMs);
}

/** "2 h 41 min left" */
export function formatTimeLeft(expiresAt: number, nowMs: number): string {
  const minutes = Math.floor((expiresAt - nowMs) / MINUTE_MS);
  return `${formatDuration(Math.max(1, minutes))} left`;
}

/** "5 min walk", or "You’re here". */
export function summarizeWalkToPin(walk: Walk): string {
  return isAtPin(walk.distanceM) ? 'You’re here' : formatWalk(walk);
}

/** "Leave by 21:05 · 360 m · 5 min walk" */
export function describeWalkToPin(
  festival: FestivalZone,
  walk: Walk,
  meetAt: number | null,
  nowMs: number,
): string {
  const summary = summarizeWalkToPin(walk);
  if (isAtPin(walk.distanceM)) {
    return summary;
  }
  const details = [formatDistance(walk.distanceM), summary];
  if (meetAt === null) {
    return joinDetails(details);
  }
  const departureTime = getDepartureTime(meetAt, walk.minutes);
  const departure =
    departureTime > nowMs
      ? `Leave by ${formatClockTime(festival, departureTime)}`
      : 'Leave now';
  return joinDetails([departure, ...details]);
}

export function describeAudience(
  festival: FestivalZone,
  friendNames: readonly string[],
  expiresAt: number,
): string {
  if (friendNames.length === 0) {
    return 'No friends added yet. You can still send it as a text.';
  }
  const audience =
    friendNames.length === 1
      ? friendNames[0]
      : `Your ${friendNames.length} friends`;
  return `${audience} can see it until ${formatClockTime(festival, expiresAt)}.`;
}

/** Time, note and location on separate lines, so that a right-to-left note reorders nothing else. */
export function describePin(pack: FestivalPack, pin: PinContent): string {
  return [
    formatMeeting(pack.festival, 'Meet here', pin.meetAt),
    pin.note,
    describePoint(pack, pin),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Adds no character outside the GSM alphabet, since one would more than double an SMS's parts. */
export function formatPinMessage(pack: FestivalPack, pin: PinLink): string {
  return `${describePin(pack, pin)}\n${formatPinLink(pin)}`;
}
