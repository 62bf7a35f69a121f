import {useAppSelector} from '../../hooks/store';
import {selectLocationTextsByUid} from '../../state/sharing/selectors';

/** "At Foundry · just now" */
export function useFriendLocationText(uid: string): string {
  return useAppSelector(
    state => selectLocationTextsByUid(state).get(uid) ?? 'No recent location',
  );
}
