import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {describePoint} from '../../../domain/map/describePoint';
import {formatMeeting, summarizeWalkToPin} from '../../../domain/pins/pinText';
import {joinDetails} from '../../../domain/text/textFormat';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {useWalkTo} from '../../hooks/useWalkTo';
import {navigationRequested} from '../../state/navigation/slice';
import {selectPinDelivery} from '../../state/pins/deliverySelectors';
import {selectIsPinUnseen} from '../../state/pins/replySelectors';
import {type ActivePin, getPinTarget} from '../../state/pins/selectors';
import {useTheme} from '../../theme/useTheme';
import {Touchable} from '../Touchable';
import {DELIVERY_STYLES} from './deliveryStyles';
import {PinSummary} from './PinSummary';

interface MeetPinCardProps {
  activePin: ActivePin;
}

/** Opens the pin on the Map. */
export function MeetPinCard({activePin}: MeetPinCardProps): ReactElement {
  const {pin, ownerName, isOwn} = activePin;
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const pack = useFestivalPack();
  const walk = useWalkTo(isOwn ? null : pin);
  const delivery = useAppSelector(state =>
    isOwn ? selectPinDelivery(state, pin) : null,
  );
  const isUnseen = useAppSelector(
    state => !isOwn && selectIsPinUnseen(state, pin),
  );

  const title = formatMeeting(
    pack.festival,
    isOwn ? 'Your pin' : `Meet ${ownerName}`,
    pin.meetAt,
  );
  const subtitle =
    delivery?.title ??
    (joinDetails([walk && summarizeWalkToPin(walk), pin.note]) ||
      describePoint(pack, pin));
  const tone = delivery && DELIVERY_STYLES[delivery.status].tone;
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}${isUnseen ? ', new' : ''}`}
      onPress={() =>
        dispatch(
          navigationRequested({
            screen: 'Map',
            selection: getPinTarget(activePin),
          }),
        )
      }
      style={styles.target}>
      <PinSummary
        icon="flag"
        title={title}
        subtitle={subtitle}
        subtitleColor={tone ? colors[tone] : undefined}
        isUnseen={isUnseen}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {flexGrow: 1},
});
