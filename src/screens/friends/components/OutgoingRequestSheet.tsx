import type {ReactElement} from 'react';

import type {FriendRequest} from '../../../../domain/friends/friendRequests';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Sheet} from '../../../components/sheet/Sheet';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppDispatch} from '../../../hooks/store';
import {commandQueued} from '../../../state/friends/slice';
import {useTheme} from '../../../theme/useTheme';
import {useRequestTimeLeft} from './useRequestTimeLeft';

interface OutgoingRequestSheetProps {
  request: FriendRequest;
  onClose(): void;
}

export function OutgoingRequestSheet({
  request,
  onClose,
}: OutgoingRequestSheetProps): ReactElement {
  const {peer} = request;
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const timeLeft = useRequestTimeLeft(request);

  function cancelRequest(): void {
    onClose();
    dispatch(commandQueued({kind: 'remove', peerUid: peer.uid}));
  }

  const footer = (
    <ButtonRow>
      <Button label="Keep waiting" variant="outlined" onPress={onClose} />
      <Button
        label="Cancel request"
        variant="tinted"
        color={colors.danger}
        onPress={cancelRequest}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      label={`Request to ${peer.displayName}`}
      footer={footer}
      onClose={onClose}>
      <SheetHeader
        leading={<Avatar {...peer} size={52} isMuted />}
        overline="Request sent"
        title={peer.displayName}
        subtitle={timeLeft}
      />
      <AppText color={colors.textMuted}>
        They haven’t answered yet. Your request is waiting in their Friends tab.
      </AppText>
    </Sheet>
  );
}
