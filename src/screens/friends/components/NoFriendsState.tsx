import type {ReactElement} from 'react';

import {StateMessage} from '../../../components/StateMessage';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectUser} from '../../../state/account/selectors';
import {selectHasRequestRows} from '../../../state/friends/selectors';
import {shareFriendCode} from '../../../state/friends/thunks';

/** Hidden while there are requests, which are the next step. */
export function NoFriendsState(): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const hasRequestRows = useAppSelector(selectHasRequestRows);
  if (!user || hasRequestRows) {
    return null;
  }
  return (
    <StateMessage
      icon="account-multiple-plus-outline"
      title="No friends yet"
      message="Swap codes or tap phones, and you’ll see each other on the map."
      action={{
        label: 'Invite a friend',
        onPress: () => dispatch(shareFriendCode(user.friendCode)),
      }}
    />
  );
}
