import type {ReactElement} from 'react';

import type {FriendRequest} from '../../../../domain/friends/friendRequests';
import {joinDetails} from '../../../../domain/text/textFormat';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {useAppDispatch} from '../../../hooks/store';
import {openPeerChanged} from '../../../state/friends/slice';
import {useTheme} from '../../../theme/useTheme';
import {PeerRow} from './PeerRow';
import {useRequestTimeLeft} from './useRequestTimeLeft';

interface OutgoingRequestRowProps {
  request: FriendRequest;
}

export function OutgoingRequestRow({
  request,
}: OutgoingRequestRowProps): ReactElement {
  const {peer} = request;
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const timeLeft = useRequestTimeLeft(request);
  return (
    <PeerRow
      leading={<Avatar {...peer} isMuted />}
      title={peer.displayName}
      subtitle={joinDetails(['Sent', timeLeft])}>
      <Button
        label="Cancel"
        accessibilityLabel={`Cancel request to ${peer.displayName}`}
        variant="outlined"
        size="compact"
        color={colors.textMuted}
        onPress={() => dispatch(openPeerChanged(peer.uid))}
      />
    </PeerRow>
  );
}
