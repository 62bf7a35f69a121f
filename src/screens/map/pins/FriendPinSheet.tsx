import type {ReactElement} from 'react';

import {PermissionNotice} from '../../../components/PermissionNotice';
import {useAppSelector} from '../../../hooks/store';
import {selectReminderTime} from '../../../state/pins/reminders';
import {getPinTarget, selectFriendPin} from '../../../state/pins/selectors';
import {MapSheet} from '../components/MapSheet';
import {WalkHereButton} from '../sheets/WalkHereButton';
import {MeetingCard} from './MeetingCard';
import {MissingPinSheet} from './MissingPinSheet';
import {PinHeader} from './PinHeader';
import {ReplyControl} from './ReplyControl';
import {ReplyList} from './ReplyList';

interface FriendPinSheetProps {
  ownerUid: string;
}

export function FriendPinSheet({ownerUid}: FriendPinSheetProps): ReactElement {
  const activePin = useAppSelector(state => selectFriendPin(state, ownerUid));
  const hasReminder = useAppSelector(
    state =>
      activePin !== null && selectReminderTime(state, activePin.pin) !== null,
  );
  if (!activePin) {
    return <MissingPinSheet />;
  }
  const {pin, ownerName} = activePin;
  const label = `${ownerName}’s pin`;
  const footer = (
    <>
      <ReplyControl pin={pin} />
      <WalkHereButton
        point={pin}
        label={label}
        target={getPinTarget(activePin)}
      />
    </>
  );
  return (
    <MapSheet label={label} footer={footer}>
      <PinHeader label={label} note={pin.note} expiresAt={pin.expiresAt} />
      <MeetingCard point={pin} meetAt={pin.meetAt} />
      {hasReminder && (
        <PermissionNotice
          kind="notifications"
          title="Get a reminder"
          reason="We’ll tell you when to leave."
        />
      )}
      <ReplyList pin={pin} />
    </MapSheet>
  );
}
