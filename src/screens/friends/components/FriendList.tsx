import type {ReactElement} from 'react';

import {Avatar} from '../../../components/Avatar';
import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {useAppSelector} from '../../../hooks/store';
import {selectFriendsAwaitingRemoval} from '../../../state/friends/selectors';
import {selectSortedFriends} from '../../../state/sharing/selectors';
import {FriendRow} from './FriendRow';
import {QueuedCommandRow} from './QueuedCommandRow';

export function FriendList(): ReactElement | null {
  const friends = useAppSelector(selectSortedFriends);
  const removedFriends = useAppSelector(selectFriendsAwaitingRemoval);
  if (friends.length === 0 && removedFriends.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label="Friends" />
      <RowGroup>
        {removedFriends.map(friend => (
          <QueuedCommandRow
            key={friend.uid}
            command={{kind: 'remove', peerUid: friend.uid}}
            leading={<Avatar {...friend} isMuted />}
            title={friend.displayName}
            sendingText="Removing…"
            delayedText="Waiting for signal to remove. They may still see your last position."
          />
        ))}
        {friends.map(friend => (
          <FriendRow key={friend.uid} friend={friend} />
        ))}
      </RowGroup>
    </>
  );
}
