import type {ReactElement} from 'react';

import {SharingHint} from '../../../components/friends/SharingHint';
import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {useAppSelector} from '../../../hooks/store';
import {
  selectFriendRequests,
  selectHasRequestRows,
  selectQueuedCodes,
} from '../../../state/friends/selectors';
import {selectRejectedCodes} from '../../../state/friends/slice';
import {IncomingRequestRow} from './IncomingRequestRow';
import {OutgoingRequestRow} from './OutgoingRequestRow';
import {QueuedCodeRow} from './QueuedCodeRow';
import {RejectedCodeRow} from './RejectedCodeRow';

export function RequestList(): ReactElement | null {
  const hasRows = useAppSelector(selectHasRequestRows);
  const requests = useAppSelector(selectFriendRequests);
  const queuedCodes = useAppSelector(selectQueuedCodes);
  const rejectedCodes = useAppSelector(selectRejectedCodes);
  if (!hasRows) {
    return null;
  }
  const incomingRequests = requests.filter(({isIncoming}) => isIncoming);
  const outgoingRequests = requests.filter(({isIncoming}) => !isIncoming);
  return (
    <>
      <SectionLabel label="Requests" />
      <RowGroup>
        {incomingRequests.map(request => (
          <IncomingRequestRow key={request.peer.uid} request={request} />
        ))}
        {rejectedCodes.map(rejectedCode => (
          <RejectedCodeRow
            key={rejectedCode.friendCode}
            rejectedCode={rejectedCode}
          />
        ))}
        {queuedCodes.map(friendCode => (
          <QueuedCodeRow key={friendCode} friendCode={friendCode} />
        ))}
        {outgoingRequests.map(request => (
          <OutgoingRequestRow key={request.peer.uid} request={request} />
        ))}
      </RowGroup>
      {incomingRequests.length > 0 && <SharingHint actionText="Accepting" />}
    </>
  );
}
