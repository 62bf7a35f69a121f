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
import {showNotification} from '../notifications/thunks';
import type {AppThunk, RootState} from '../types';
import {selectIsSharingEnabled} from './selectors';
import {backgroundSessionChanged, sharingDisabled} from './slice';
import {selectSharingStatus} from './status';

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

/** The user cannot see the Friends screen, and the system may suspend the app before it reconnects. */
function stopSharingFromNotification(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(sharingDisabled());
    if (selectSharingStatus(getState()) === 'deletionQueued') {
      await dispatch(
        showNotification({
          id: 'fixDeletionQueued',
          channel: 'friends',
          title: 'Sharing stopped',
          body: 'Friends may still see your last position. Open Pennant when you have signal to remove it.',
          target: {screen: 'Friends'},
        }),
      );
    }
  };
}

export function startBackgroundSharing(context: ListenerContext): void {
  const {
    services: {backgroundSharing},
    dispatch,
    runWhile,
    startTask,
    addCleanup,
  } = context;

  runWhile(selectIsSessionNeeded, () => {
    dispatch(backgroundSessionChanged(true));
    startTask('startBackgroundSharing', backgroundSharing.startSession);
    return () => {
      dispatch(backgroundSessionChanged(false));
      startTask('stopBackgroundSharing', backgroundSharing.stopSession);
    };
  });

  addCleanup(
    backgroundSharing.onStopRequested(() =>
      startTask('stopSharing', () => dispatch(stopSharingFromNotification())),
    ),
  );

  startNotificationSchedule(context, {
    idPrefix: FIRST_DAY_ID_PREFIX,
    selectNotifications: selectFirstDayNotifications,
  });
}
