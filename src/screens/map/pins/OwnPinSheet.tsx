import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectOwnActivePin} from '../../../state/pins/selectors';
import {
  removeOwnPin,
  sendPinAsText,
  startPinChange,
} from '../../../state/pins/thunks';
import {useTheme} from '../../../theme/useTheme';
import {MapSheet} from '../components/MapSheet';
import {WalkHereButton} from '../sheets/WalkHereButton';
import {DeliveryCard} from './DeliveryCard';
import {MeetingCard} from './MeetingCard';
import {MissingPinSheet} from './MissingPinSheet';
import {PinHeader} from './PinHeader';
import {ReplyList} from './ReplyList';

const LABEL = 'Your pin';

export function OwnPinSheet(): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const pin = useAppSelector(selectOwnActivePin)?.pin;
  if (!pin) {
    return <MissingPinSheet />;
  }
  const footer = (
    <ButtonRow>
      <Button
        icon="message-text-outline"
        label="Send as text"
        color={colors.meetPin}
        onPress={() => dispatch(sendPinAsText(pin))}
      />
      <WalkHereButton point={pin} label={LABEL} target={{kind: 'ownPin'}} />
    </ButtonRow>
  );
  return (
    <MapSheet label={LABEL} footer={footer}>
      <PinHeader label={LABEL} note={pin.note} expiresAt={pin.expiresAt} />
      <DeliveryCard pin={pin} />
      <ReplyList pin={pin} />
      <MeetingCard point={pin} meetAt={pin.meetAt} />
      <ButtonRow>
        <Button
          icon="pencil-outline"
          label="Edit"
          variant="outlined"
          size="compact"
          onPress={() => dispatch(startPinChange(pin, 'edit'))}
        />
        <Button
          icon="cursor-move"
          label="Move"
          variant="outlined"
          size="compact"
          onPress={() => dispatch(startPinChange(pin, 'move'))}
        />
        <Button
          icon="close"
          label="Remove"
          variant="outlined"
          size="compact"
          onPress={() => dispatch(removeOwnPin())}
        />
      </ButtonRow>
    </MapSheet>
  );
}
