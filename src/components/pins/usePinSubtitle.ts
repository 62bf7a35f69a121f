import {describePoint} from '../../../domain/map/describePoint';
import {summarizeWalkToPin} from '../../../domain/pins/pinText';
import {joinDetails} from '../../../domain/text/textFormat';
import {useAppSelector} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {useWalkTo} from '../../hooks/useWalkTo';
import {
  selectIsReplyUndelivered,
  selectPinDelivery,
} from '../../state/pins/deliverySelectors';
import type {ActivePin} from '../../state/pins/selectors';
import {useTheme} from '../../theme/useTheme';
import {DELIVERY_STYLES} from './deliveryStyles';

/** The second line of a pin's card. */
export function usePinSubtitle({pin, isOwn}: ActivePin): {
  text: string;
  color?: string;
} {
  const {colors} = useTheme();
  const pack = useFestivalPack();
  const walk = useWalkTo(isOwn ? null : pin);
  const delivery = useAppSelector(state =>
    isOwn ? selectPinDelivery(state, pin) : null,
  );
  const isReplyUndelivered = useAppSelector(state =>
    selectIsReplyUndelivered(state, pin),
  );

  if (delivery) {
    const {tone} = DELIVERY_STYLES[delivery.status];
    return {text: delivery.title, color: tone && colors[tone]};
  }
  if (isReplyUndelivered) {
    return {text: 'Reply not sent yet', color: colors.warning};
  }
  const details = joinDetails([walk && summarizeWalkToPin(walk), pin.note]);
  return {text: details || describePoint(pack, pin)};
}
