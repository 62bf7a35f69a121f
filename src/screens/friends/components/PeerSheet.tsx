import type {ReactElement} from 'react';

import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {
  selectFriendRequests,
  selectFriendsByUid,
} from '../../../state/friends/selectors';
import {openPeerChanged, selectOpenPeerUid} from '../../../state/friends/slice';
import {FriendOptionsSheet} from './FriendOptionsSheet';
import {IncomingRequestSheet} from './IncomingRequestSheet';
import {OutgoingRequestSheet} from './OutgoingRequestSheet';

/** The sheet of the opened friend or request. */
export function PeerSheet(): ReactElement | null {
  const dispatch = useAppDispatch();
  const uid = useAppSelector(selectOpenPeerUid);
  const friend = useAppSelector(state =>
    uid === null ? null : selectFriendsByUid(state).get(uid),
  );
  const request = useAppSelector(state =>
    selectFriendRequests(state).find(({peer}) => peer.uid === uid),
  );

  function closeSheet(): void {
    dispatch(openPeerChanged(null));
  }

  if (friend) {
    return <FriendOptionsSheet friend={friend} onClose={closeSheet} />;
  }
  if (!request) {
    return null;
  }
  return request.isIncoming ? (
    <IncomingRequestSheet request={request} onClose={closeSheet} />
  ) : (
    <OutgoingRequestSheet request={request} onClose={closeSheet} />
  );
}
