import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';

import {RadioErrorState} from '../../components/bluetooth/RadioErrorState';
import {StateMessage} from '../../components/StateMessage';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {RootScreenProps} from '../../navigation/routes';
import {selectRadioError} from '../../state/bluetooth/selectors';
import {
  proximityFriendChanged,
  selectProximityKey,
} from '../../state/bluetooth/slice';
import {selectFriendsByUid} from '../../state/friends/selectors';
import {useTheme} from '../../theme/useTheme';
import {MeterView} from './components/MeterView';
import {UnavailableView} from './components/UnavailableView';

export function ProximityScreen({
  route,
}: RootScreenProps<'Proximity'>): ReactElement {
  const {friendUid} = route.params;
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const friend = useAppSelector(state =>
    selectFriendsByUid(state).get(friendUid),
  );
  const hasKey = useAppSelector(
    state => selectProximityKey(state, friendUid) !== null,
  );
  const radioError = useAppSelector(selectRadioError);

  useFocusEffect(
    useCallback(() => {
      dispatch(proximityFriendChanged(friendUid));
      return () => dispatch(proximityFriendChanged(null));
    }, [dispatch, friendUid]),
  );

  if (!friend) {
    return (
      <UnavailableView friendUid={friendUid} title="Not available">
        <StateMessage
          icon="account-off-outline"
          title="You’re no longer friends"
          message="Find Nearby works only between friends."
        />
      </UnavailableView>
    );
  }
  if (radioError) {
    return (
      <UnavailableView friendUid={friendUid} title={friend.displayName}>
        <RadioErrorState
          error={radioError}
          permissionReason="Find Nearby uses Bluetooth to sense how close your friend is, even with no signal."
        />
      </UnavailableView>
    );
  }
  if (!hasKey) {
    return (
      <UnavailableView friendUid={friendUid} title={friend.displayName}>
        <StateMessage
          icon="cloud-off-outline"
          color={colors.warning}
          title="Connect once first"
          message={`After a moment of signal, you can find ${friend.displayName} with none at all.`}
        />
      </UnavailableView>
    );
  }
  return <MeterView friend={friend} />;
}
