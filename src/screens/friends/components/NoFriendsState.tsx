import type {ReactElement} from 'react';

import {StateMessage} from '../../../components/StateMessage';
import {useAppDispatch} from '../../../hooks/store';
import {shareFriendCode} from '../../../state/friends/thunks';

interface NoFriendsStateProps {
  friendCode: string;
}

export function NoFriendsState({
  friendCode,
}: NoFriendsStateProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <StateMessage
      icon="account-multiple-plus-outline"
      title="No friends yet"
      message="Swap codes or tap phones, and you’ll see each other on the map."
      action={{
        label: 'Invite a friend',
        onPress: () => dispatch(shareFriendCode(friendCode)),
      }}
    />
  );
}
