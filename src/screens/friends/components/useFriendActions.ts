import {useNavigation} from '@react-navigation/native';

import type {Friend} from '../../../../domain/friends/friendLinks';
import type {LatLng} from '../../../../domain/geo/coordinates';
import {useAppDispatch} from '../../../hooks/store';
import type {MapTarget} from '../../../services/navigationTarget';
import {openPeerChanged} from '../../../state/friends/slice';
import {directionsStarted} from '../../../state/map/slice';
import {navigationRequested} from '../../../state/navigation/slice';

interface FriendActions {
  openSheet(): void;
  showOnMap(): void;
  startDirections(point: LatLng): void;
  openProximity(): void;
}

/** Each action that leaves the screen closes the friend's sheet. */
export function useFriendActions({uid, displayName}: Friend): FriendActions {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const target: MapTarget = {kind: 'friend', uid};
  return {
    openSheet: () => dispatch(openPeerChanged(uid)),
    showOnMap: () => {
      dispatch(openPeerChanged(null));
      dispatch(navigationRequested({screen: 'Map', selection: target}));
    },
    startDirections: ({lat, lng}) => {
      dispatch(openPeerChanged(null));
      dispatch(
        directionsStarted({point: {lat, lng}, label: displayName, target}),
      );
      dispatch(navigationRequested({screen: 'Map', selection: null}));
    },
    openProximity: () => {
      dispatch(openPeerChanged(null));
      navigation.navigate('Proximity', {friendUid: uid});
    },
  };
}
