import type {ReactElement} from 'react';

import {useAppSelector} from '../../../hooks/store';
import {selectOwnActivePin} from '../../../state/pins/selectors';
import {MapSheet} from '../components/MapSheet';
import {DeliveryCard} from './DeliveryCard';
import {MeetingCard} from './MeetingCard';
import {MissingPinSheet} from './MissingPinSheet';
import {OwnPinActions} from './OwnPinActions';
import {PinHeader} from './PinHeader';
import {ReplyList} from './ReplyList';

export function OwnPinSheet(): ReactElement {
  const pin = useAppSelector(selectOwnActivePin)?.pin;
  if (!pin) {
    return <MissingPinSheet />;
  }
  return (
    <MapSheet label="Your pin" footer={<OwnPinActions pin={pin} />}>
      <PinHeader label="Your pin" note={pin.note} expiresAt={pin.expiresAt} />
      <DeliveryCard pin={pin} />
      <ReplyList pin={pin} />
      <MeetingCard point={pin} meetAt={pin.meetAt} />
    </MapSheet>
  );
}
