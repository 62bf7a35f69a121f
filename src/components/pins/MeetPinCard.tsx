import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatMeeting} from '../../../domain/pins/pinText';
import {shortenName} from '../../../domain/text/textFormat';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {navigationRequested} from '../../state/navigation/slice';
import {selectIsPinUnseen} from '../../state/pins/replySelectors';
import {type ActivePin, getPinTarget} from '../../state/pins/selectors';
import {Touchable} from '../Touchable';
import {PinSummary} from './PinSummary';
import {usePinSubtitle} from './usePinSubtitle';

interface MeetPinCardProps {
  activePin: ActivePin;
}

/** Opens the pin on the Map. */
export function MeetPinCard({activePin}: MeetPinCardProps): ReactElement {
  const {pin, ownerName, isOwn} = activePin;
  const dispatch = useAppDispatch();
  const {festival} = useFestivalPack();
  const subtitle = usePinSubtitle(activePin);
  const isUnseen = useAppSelector(
    state => !isOwn && selectIsPinUnseen(state, pin),
  );

  const subject = isOwn ? 'Your pin' : `Meet ${shortenName(ownerName)}`;
  const title = formatMeeting(festival, subject, pin.meetAt);
  const selection = getPinTarget(activePin);
  return (
    <Touchable
      aria-label={`${title}, ${subtitle.text}${isUnseen ? ', new' : ''}`}
      onPress={() => dispatch(navigationRequested({screen: 'Map', selection}))}
      style={styles.target}>
      <PinSummary
        icon="flag"
        title={title}
        subtitle={subtitle.text}
        subtitleColor={subtitle.color}
        isUnseen={isUnseen}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {flexGrow: 1},
});
