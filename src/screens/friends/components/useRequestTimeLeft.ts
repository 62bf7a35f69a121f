import {
  formatRequestTimeLeft,
  type FriendRequest,
} from '../../../../domain/friends/friendRequests';
import {useAppSelector} from '../../../hooks/store';
import {selectNowMinuteMs} from '../../../state/device/slice';

/** "6 days left" */
export function useRequestTimeLeft({expiresAt}: FriendRequest): string {
  return useAppSelector(state =>
    formatRequestTimeLeft(expiresAt, selectNowMinuteMs(state)),
  );
}
