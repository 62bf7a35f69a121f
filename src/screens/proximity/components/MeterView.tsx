import type {ReactElement} from 'react';

import type {ProximityStatus} from '../../../../domain/bluetooth/proximityMeter';
import type {Friend} from '../../../../domain/friends/friendLinks';
import {AnnouncedStatus} from '../../../components/bluetooth/AnnouncedStatus';
import {BluetoothHeader} from '../../../components/bluetooth/BluetoothHeader';
import type {StatusText} from '../../../components/bluetooth/useAnnouncement';
import {useFriendLocationText} from '../../../components/friends/useFriendLocationText';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {useAppSelector} from '../../../hooks/store';
import {
  selectHasAdvertisingFailed,
  selectProximityMeter,
} from '../../../state/bluetooth/slice';
import {useMeterAnimation} from '../useMeterAnimation';
import {MapButton} from './MapButton';
import {MeterBackdrop} from './MeterBackdrop';
import {MeterNote} from './MeterNote';
import {MeterRings} from './MeterRings';
import {MeterScale} from './MeterScale';

interface MeterViewProps {
  friend: Friend;
}

export function MeterView({friend}: MeterViewProps): ReactElement {
  const {uid, displayName} = friend;
  const {status, level} = useAppSelector(selectProximityMeter);
  const hasAdvertisingFailed = useAppSelector(selectHasAdvertisingFailed);
  const locationText = useFriendLocationText(uid);
  const animation = useMeterAnimation(level);
  const isOutOfRange = status === 'outOfRange';
  const texts: Record<ProximityStatus, StatusText> = {
    searching: {title: 'Searching…', message: 'Hold your phone up and out'},
    steady: {title: 'In range', message: 'Walk a few steps in any direction'},
    rising: {title: 'Getting hotter', message: 'Keep going this way'},
    falling: {title: 'Getting colder', message: 'Try another direction'},
    veryClose: {title: 'Very close', message: 'Look up and around you'},
    outOfRange: {title: 'Not in range, use the map', message: locationText},
  };
  const footer = (
    <>
      {!isOutOfRange && <MeterScale level={level} animation={animation} />}
      <MapButton friendUid={uid} isPrimary={isOutOfRange} />
    </>
  );
  return (
    <Screen footer={footer}>
      <MeterBackdrop animation={animation} />
      <BluetoothHeader overline="Find Nearby" title={displayName} />
      <ScreenScrollView>
        <MeterRings displayName={displayName} animation={animation} />
        <AnnouncedStatus {...texts[status]} />
        {isOutOfRange && (
          <MeterNote
            text={`${displayName} needs Find Nearby open too, or “Findable in the background” on. An iPhone needs this screen open to be found by Android.`}
          />
        )}
        {hasAdvertisingFailed && (
          <MeterNote
            text={`Your phone can search, but ${displayName} can’t find it right now.`}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
