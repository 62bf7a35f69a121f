import type {ReactElement} from 'react';

import {formatClockTime} from '../../../domain/time/timeFormat';
import {useAppDispatch} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {navigationRequested} from '../../state/navigation/slice';
import type {ActivePin} from '../../state/pins/selectors';
import {useTheme} from '../../theme/useTheme';
import {Card} from '../Card';
import {ListRow} from '../ListRow';
import {Tile} from '../Tile';

interface MeetPinCardProps {
  activePin: ActivePin;
}

export function MeetPinCard({
  activePin: {pin, ownerName, isOwn},
}: MeetPinCardProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {festival} = useFestivalPack();
  const subject = isOwn ? 'Your pin' : `Meet ${ownerName}`;
  return (
    <Card>
      <ListRow
        title={
          pin.meetAt === null
            ? subject
            : `${subject} at ${formatClockTime(festival, pin.meetAt)}`
        }
        subtitle={pin.note}
        leading={<Tile icon="flag" color={colors.meetPin} size={40} />}
        onPress={() =>
          dispatch(
            navigationRequested({
              screen: 'Map',
              selection: isOwn
                ? {kind: 'ownPin'}
                : {kind: 'pin', ownerUid: pin.ownerUid},
            }),
          )
        }
      />
    </Card>
  );
}
