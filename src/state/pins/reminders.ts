import {createSelector} from '@reduxjs/toolkit';

import type {FestivalPack} from '../../../domain/festival/schemas';
import type {
  DepartureReminder,
  PlannedMeeting,
} from '../../../domain/pins/departureReminder';
import {describePin} from '../../../domain/pins/pinText';
import type {MeetPin} from '../../../domain/pins/schemas';
import {joinDetails} from '../../../domain/text/textFormat';
import {formatDuration} from '../../../domain/time/timeFormat';
import type {ScheduledNotification} from '../../services/deviceServices';
import {selectNowMs} from '../device/slice';
import {selectPack} from '../festival/selectors';
import type {ListenerContext} from '../listenerContext';
import {selectWalkTo} from '../map/selectors';
import {startNotificationSchedule} from '../notifications/notificationSchedule';
import type {RootState} from '../types';
import {type ActivePin, getPinTarget, selectActivePins} from './selectors';
import {plannedMeetingsChanged, selectOwnReply} from './slice';

const ID_PREFIX = 'pinReminder/';
const NEARBY_WALK_MINUTES = 1;

const selectPlannedMeeting = createSelector(
  [
    (_state: RootState, pin: MeetPin) => pin,
    (state: RootState, pin: MeetPin) =>
      selectWalkTo(state, pin)?.minutes ?? null,
  ],
  ({id, meetAt}, walkMinutes): PlannedMeeting | null =>
    meetAt === null ? null : {pinId: id, meetAt, walkMinutes},
);

/** The own pin's meeting, and each one that the user has answered with On my way. */
function selectPlannedMeetings(state: RootState): PlannedMeeting[] {
  return selectActivePins(state)
    .filter(
      ({pin, isOwn}) =>
        isOwn || selectOwnReply(state, pin)?.reply.status === 'enRoute',
    )
    .flatMap(({pin}) => selectPlannedMeeting(state, pin) ?? []);
}

/** Null for an owner who has stayed at their pin. */
function createNotification(
  pack: FestivalPack,
  activePin: ActivePin,
  {pinId, walkMinutes, triggerAt}: DepartureReminder,
): ScheduledNotification | null {
  const {pin, ownerName, isOwn} = activePin;
  const isNearby = walkMinutes !== null && walkMinutes <= NEARBY_WALK_MINUTES;
  if (isOwn && isNearby) {
    return null;
  }
  return {
    id: ID_PREFIX + pinId,
    channel: 'reminders',
    title: joinDetails([
      isOwn ? 'Leave for your pin' : `Leave to meet ${ownerName}`,
      walkMinutes !== null &&
        !isNearby &&
        `${formatDuration(walkMinutes)} walk`,
    ]),
    body: describePin(pack, pin),
    target: {screen: 'Map', selection: getPinTarget(activePin)},
    triggerAt,
  };
}

const selectNotifications = createSelector(
  [
    selectPack,
    selectActivePins,
    (state: RootState) => state.pins.departureReminders,
  ],
  (pack, activePins, reminders): ScheduledNotification[] =>
    activePins.flatMap(activePin => {
      const reminder = reminders.find(({pinId}) => pinId === activePin.pin.id);
      return (
        (pack && reminder && createNotification(pack, activePin, reminder)) ??
        []
      );
    }),
);

/** Null when the pin has no reminder, or its time has passed. */
export function selectReminderTime(
  state: RootState,
  pin: MeetPin,
): number | null {
  const reminder = state.pins.departureReminders.find(
    ({pinId}) => pinId === pin.id,
  );
  return reminder && reminder.triggerAt > selectNowMs(state)
    ? reminder.triggerAt
    : null;
}

export function startDepartureReminders(context: ListenerContext): void {
  const {services, dispatch, watchState} = context;
  watchState(selectPlannedMeetings, meetings => {
    dispatch(
      plannedMeetingsChanged({meetings, nowMs: services.clock.getNowMs()}),
    );
  });
  startNotificationSchedule(context, {
    idPrefix: ID_PREFIX,
    selectNotifications,
  });
}
