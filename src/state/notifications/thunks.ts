import type {LocalNotification} from '../../services/deviceServices';
import {selectIsDeletionPending} from '../account/selectors';
import type {AppThunk} from '../types';

/** Shows `notification`, or skips it silently without the permission. */
export function showNotification(
  notification: LocalNotification,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {notifications, permissions}) => {
    const status = await permissions.checkPermission('notifications');
    if (status === 'granted' && !selectIsDeletionPending(getState())) {
      await notifications.showNotification(notification);
    }
  };
}
