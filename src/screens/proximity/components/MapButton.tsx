import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import type {MapTarget} from '../../../services/navigationTarget';
import {selectFriendsByUid} from '../../../state/friends/selectors';
import {navigationRequested} from '../../../state/navigation/slice';

interface MapButtonProps {
  friendUid: string;
  isPrimary?: boolean;
}

export function MapButton({
  friendUid,
  isPrimary,
}: MapButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const isFriend = useAppSelector(state =>
    selectFriendsByUid(state).has(friendUid),
  );
  const selection: MapTarget | null = isFriend
    ? {kind: 'friend', uid: friendUid}
    : null;
  return (
    <Button
      icon="map-outline"
      label={isFriend ? 'Show on map' : 'Open the map'}
      variant={isPrimary ? 'filled' : 'outlined'}
      onPress={() => dispatch(navigationRequested({screen: 'Map', selection}))}
    />
  );
}
