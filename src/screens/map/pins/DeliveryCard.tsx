import type {ReactElement} from 'react';

import type {MeetPin} from '../../../../domain/pins/schemas';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {DELIVERY_STYLES} from '../../../components/pins/deliveryStyles';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {navigationRequested} from '../../../state/navigation/slice';
import {selectPinDelivery} from '../../../state/pins/deliverySelectors';
import {resendOwnPin} from '../../../state/pins/thunks';
import {useTheme} from '../../../theme/useTheme';

interface DeliveryCardProps {
  pin: MeetPin;
}

export function DeliveryCard({pin}: DeliveryCardProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {status, title, detail} = useAppSelector(state =>
    selectPinDelivery(state, pin),
  );
  const {icon, tone} = DELIVERY_STYLES[status];
  const color = tone && colors[tone];

  function openFriends(): void {
    dispatch(navigationRequested({screen: 'Friends'}));
  }

  const retryButton = (
    <Button
      label="Try again"
      size="compact"
      color={color}
      onPress={() => dispatch(resendOwnPin())}
    />
  );
  // View flattening would move the text out of the live region.
  return (
    <Card aria-live="polite" collapsable={false} tintColor={color}>
      <ListRow
        icon={icon}
        title={title}
        subtitle={detail}
        color={color}
        trailing={status === 'refused' ? retryButton : undefined}
        onPress={status === 'noFriends' ? openFriends : undefined}
      />
    </Card>
  );
}
