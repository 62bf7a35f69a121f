import type {ReactElement} from 'react';

import {useAppSelector} from '../../hooks/store';
import {selectFriendsGoing} from '../../state/friendPlans/selectors';
import {SectionLabel} from '../SectionLabel';
import {FriendAvatarRow} from './FriendAvatarRow';

interface FriendsGoingProps {
  setId: string;
}

/** A labelled section of Set details. Renders nothing when the set is no friend's favourite. */
export function FriendsGoing({setId}: FriendsGoingProps): ReactElement | null {
  const friends = useAppSelector(state => selectFriendsGoing(state, setId));
  if (friends.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label="Friends going" />
      <FriendAvatarRow friends={friends} avatarSize={32} />
    </>
  );
}
