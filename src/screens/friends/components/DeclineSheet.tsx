import type {ReactElement} from 'react';

import type {Friend} from '../../../../domain/friends/friendLinks';
import {ConfirmSheet} from '../../../components/sheet/ConfirmSheet';
import {useAppDispatch} from '../../../hooks/store';
import {commandQueued} from '../../../state/friends/slice';

interface DeclineSheetProps {
  peer: Friend;
  onClose(): void;
}

export function DeclineSheet({peer, onClose}: DeclineSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      title={`Decline ${peer.displayName}?`}
      message="They can’t ask again until this request expires. You can still add them with their code."
      confirmLabel="Decline request"
      onConfirm={() =>
        dispatch(commandQueued({kind: 'decline', peerUid: peer.uid}))
      }
      onClose={onClose}
    />
  );
}
