import type {Walk} from '../geo/walking';
import {joinDetails} from '../text/textFormat';
import {formatDuration} from '../time/timeFormat';
import {MINUTE_MS} from '../time/units';
import type {PinReply} from './schemas';

const AT_PIN_DISTANCE_M = 20;
const MIN_UPDATE_INTERVAL_MS = MINUTE_MS;
const MAX_UPDATE_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_WALK_AGE_MS = 10 * MINUTE_MS;
/** Earlier than this before the meeting, someone at the pin is only passing it. */
const EARLY_ARRIVAL_MS = 15 * MINUTE_MS;

export type ReplyStatus = PinReply['status'];
export type ReplyProgress = Pick<PinReply, 'status' | 'walkMinutes' | 'at'>;

const STATUS_LABELS: Record<ReplyStatus, string> = {
  seen: 'Seen',
  enRoute: 'On the way',
  arrived: 'Here',
  declined: 'Can’t come',
};

export function isAtPin(distanceM: number): boolean {
  return distanceM <= AT_PIN_DISTANCE_M;
}

/** The update that an `enRoute` reply is due, or null. */
export function getProgressUpdate(
  reply: ReplyProgress,
  meetAt: number | null,
  walk: Walk,
  nowMs: number,
): ReplyProgress | null {
  const ageMs = nowMs - reply.at;
  if (ageMs < MIN_UPDATE_INTERVAL_MS) {
    return null;
  }
  const isMeetingDue = meetAt === null || nowMs >= meetAt - EARLY_ARRIVAL_MS;
  if (isAtPin(walk.distanceM) && isMeetingDue) {
    return {status: 'arrived', walkMinutes: null, at: nowMs};
  }
  return walk.minutes !== reply.walkMinutes || ageMs >= MAX_UPDATE_INTERVAL_MS
    ? {status: 'enRoute', walkMinutes: walk.minutes, at: nowMs}
    : null;
}

/** "On the way · 3 min". The minutes are left out once they are too old to be true. */
export function describeReply(
  {status, walkMinutes, at}: ReplyProgress,
  nowMs: number,
): string {
  const hasCurrentWalk = walkMinutes !== null && nowMs - at <= MAX_WALK_AGE_MS;
  return joinDetails([
    STATUS_LABELS[status],
    hasCurrentWalk && formatDuration(Math.max(1, walkMinutes)),
  ]);
}
