import {type ReactElement, useState} from 'react';

import type {PeerCommand} from '../../../../domain/friends/friendCommands';
import type {FriendRequest} from '../../../../domain/friends/friendRequests';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {
  selectIsAtFriendLimit,
  selectIsCommandQueued,
} from '../../../state/friends/selectors';
import {acceptFriendRequest} from '../../../state/friends/thunks';
import {useTheme} from '../../../theme/useTheme';
import {DeclineSheet} from './DeclineSheet';
import {PeerRow} from './PeerRow';
import {QueuedCommandRow} from './QueuedCommandRow';
import {useRequestTimeLeft} from './useRequestTimeLeft';

interface IncomingRequestRowProps {
  request: FriendRequest;
}

export function IncomingRequestRow({
  request,
}: IncomingRequestRowProps): ReactElement {
  const {peer} = request;
  const acceptCommand: PeerCommand = {kind: 'accept', peerUid: peer.uid};
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const timeLeft = useRequestTimeLeft(request);
  const isAtLimit = useAppSelector(selectIsAtFriendLimit);
  const isAcceptQueued = useAppSelector(state =>
    selectIsCommandQueued(state, acceptCommand),
  );
  const [isDeclining, setIsDeclining] = useState(false);
  const avatar = <Avatar {...peer} />;

  if (isAcceptQueued) {
    return (
      <QueuedCommandRow
        command={acceptCommand}
        leading={avatar}
        title={peer.displayName}
        sendingText="Accepting…"
        delayedText="Accepted. Waiting for signal."
      />
    );
  }
  return (
    <PeerRow leading={avatar} title={peer.displayName} subtitle={timeLeft}>
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${peer.displayName}`}
        variant="outlined"
        size="compact"
        color={colors.textMuted}
        onPress={() => setIsDeclining(true)}
      />
      <Button
        label="Accept"
        accessibilityLabel={`Accept ${peer.displayName}`}
        variant="tinted"
        size="compact"
        color={colors.success}
        isDisabled={isAtLimit}
        onPress={() => dispatch(acceptFriendRequest(peer.uid))}
      />
      {isDeclining && (
        <DeclineSheet peer={peer} onClose={() => setIsDeclining(false)} />
      )}
    </PeerRow>
  );
}
