import {z} from 'zod';

import {MINUTE_MS, SECOND_MS} from '../time/units';

const LEAD_TIME_MS = 2 * MINUTE_MS;
const ASSUMED_WALK_MINUTES = 10;
/** The system refuses a trigger that is not in the future. */
const OVERDUE_DELAY_MS = 5 * SECOND_MS;

export const departureReminderSchema = z.object({
  pinId: z.string(),
  meetAt: z.number(),
  walkMinutes: z.number().nullable(),
  triggerAt: z.number(),
});
export type DepartureReminder = z.infer<typeof departureReminderSchema>;

/** A meeting that the user will attend. `walkMinutes` is null without a position. */
export type PlannedMeeting = Omit<DepartureReminder, 'triggerAt'>;

export function getDepartureTime(meetAt: number, walkMinutes: number): number {
  return meetAt - walkMinutes * MINUTE_MS;
}

/** Follows the walking time until the reminder is due, so that it fires once for each meeting time. */
export function updateDepartureReminder(
  previous: DepartureReminder | undefined,
  meeting: PlannedMeeting,
  nowMs: number,
): DepartureReminder {
  const walkMinutes = meeting.walkMinutes ?? previous?.walkMinutes ?? null;
  const triggerAt =
    getDepartureTime(meeting.meetAt, walkMinutes ?? ASSUMED_WALK_MINUTES) -
    LEAD_TIME_MS;
  if (previous?.meetAt !== meeting.meetAt) {
    return {...meeting, walkMinutes, triggerAt};
  }
  if (previous.triggerAt <= nowMs) {
    return previous;
  }
  return {
    ...meeting,
    walkMinutes,
    triggerAt: Math.max(triggerAt, nowMs + OVERDUE_DELAY_MS),
  };
}
