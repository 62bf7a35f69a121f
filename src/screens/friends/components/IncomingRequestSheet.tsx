import {type ReactElement, useState} from 'react';

import type {FriendRequest} from '../../../../domain/friends/friendRequests';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {SharingHint} from '../../../components/friends/SharingHint';
import {Sheet} from '../../../components/sheet/Sheet';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppDispatch} from '../../../hooks/store';
import {acceptFriendRequest} from '../../../state/friends/thunks';
import {useTheme} from '../../../theme/useTheme';
import {DeclineSheet} from './DeclineSheet';
import {useRequestTimeLeft} from './useRequestTimeLeft';

interface IncomingRequestSheetProps {
  request: FriendRequest;
  onClose(): void;
}

/** Opens when the user enters the code of someone who has already sent a request. */
export function IncomingRequestSheet({
  request,
  onClose,
}: IncomingRequestSheetProps): ReactElement {
  const {peer} = request;
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const timeLeft = useRequestTimeLeft(request);
  const [isDeclining, setIsDeclining] = useState(false);

  function acceptRequest(): void {
    onClose();
    dispatch(acceptFriendRequest(peer.uid));
  }

  if (isDeclining) {
    return <DeclineSheet peer={peer} onClose={onClose} />;
  }
  const footer = (
    <ButtonRow>
      <Button
        label="Decline"
        variant="outlined"
        onPress={() => setIsDeclining(true)}
      />
      <Button label="Accept" color={colors.success} onPress={acceptRequest} />
    </ButtonRow>
  );
  return (
    <Sheet
      label={`Request from ${peer.displayName}`}
      footer={footer}
      onClose={onClose}>
      <SheetHeader
        leading={<Avatar {...peer} size={52} />}
        overline="Friend request"
        title={peer.displayName}
        subtitle={timeLeft}
      />
      <AppText color={colors.textMuted}>
        They’ve already asked you. Accept, and you’re friends.
      </AppText>
      <SharingHint actionText="Accepting" />
    </Sheet>
  );
}
