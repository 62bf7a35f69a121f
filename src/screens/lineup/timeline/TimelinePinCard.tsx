import type {ReactElement} from 'react';

import {MeetPinCard} from '../../../components/pins/MeetPinCard';
import {useAppSelector} from '../../../hooks/store';
import {selectActivePins} from '../../../state/pins/selectors';

interface TimelinePinCardProps {
  pinId: string;
}

export function TimelinePinCard({
  pinId,
}: TimelinePinCardProps): ReactElement | null {
  const activePin = useAppSelector(selectActivePins).find(
    ({pin}) => pin.id === pinId,
  );
  return activePin ? <MeetPinCard activePin={activePin} /> : null;
}
