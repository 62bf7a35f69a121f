import {createSelector} from '@reduxjs/toolkit';

import {getFestivalInterval} from '../../../domain/time/festivalCalendar';
import {HOUR_MS} from '../../../domain/time/units';
import type {ScheduledNotification} from '../../services/deviceServices';
import {selectIsDeletionPending} from '../account/selectors';
import {selectIsForeground} from '../device/slice';
import {selectFestival, selectFestivalPhase} from '../festival/selectors';
import type {ListenerContext} from '../listenerContext';
import {selectHasLocationPermission} from '../location/selectors';
import {startNotificationSchedule} from '../notifications/notificationSchedule';
import type {RootState} from '../types';
import {selectIsSharingEnabled} from './selectors';
import {backgroundSessionChanged, sharingDisabled} from './slice';

const FIRST_DAY_ID_PREFIX = 'firstDay/';
/** A programme day starts at the hour when the last sets have ended and most people sleep. */
const FIRST_DAY_DELAY_MS = 4 * HOUR_MS;

function selectIsSessionActive(state: RootState): boolean {
  return state.sharing.isBackgroundSessionActive;
}

/** The systems let a session start only in the foreground; it then continues in the background. */
function selectIsSessionNeeded(state: RootState): boolean {
  return (
    selectIsSharingEnabled(state) &&
    selectHasLocationPermission(state) &&
    selectFestivalPhase(state) === 'live' &&
    Boolean(selectFestival(state)?.bounds) &&
    !selectIsDeletionPending(state) &&
    (selectIsForeground(state) || selectIsSessionActive(state))
  );
}

const selectFirstDayNotifications = createSelector(
  [selectFestival, selectIsSharingEnabled, selectIsSessionActive],
  (festival, isEnabled, isSessionActive): ScheduledNotification[] => {
    if (!festival?.bounds || !isEnabled || isSessionActive) {
      return [];
    }
    return [
      {
        id: FIRST_DAY_ID_PREFIX + festival.id,
        channel: 'friends',
        title: `${festival.name} starts today`,
        body: 'Open Pennant once, so friends can find you while your phone is in your pocket.',
        target: {screen: 'Friends'},
        triggerAt: getFestivalInterval(festival).start + FIRST_DAY_DELAY_MS,
      },
    ];
  },
);

export function startBackgroundSharing(context: ListenerContext): void {
  const {
    services: {backgroundSharing},
    dispatch,
    runWhile,
    startTask,
    addCleanup,
  } = context;

  /** After a failure the session is no longer needed in the background, so the next resume retries. */
  async function startSession(signal: AbortSignal): Promise<void> {
    dispatch(backgroundSessionChanged(true));
    try {
      await backgroundSharing.startSession();
    } catch (error) {
      if (!signal.aborted) {
        dispatch(backgroundSessionChanged(false));
      }
      throw error;
    }
  }

  runWhile(selectIsSessionNeeded, () => {
    const abortStart = startTask('startBackgroundSharing', startSession);
    return () => {
      abortStart();
      dispatch(backgroundSessionChanged(false));
      startTask('stopBackgroundSharing', backgroundSharing.stopSession);
    };
  });

  addCleanup(
    backgroundSharing.onStopRequested(() => dispatch(sharingDisabled())),
  );

  startNotificationSchedule(context, {
    idPrefix: FIRST_DAY_ID_PREFIX,
    selectNotifications: selectFirstDayNotifications,
  });
}
