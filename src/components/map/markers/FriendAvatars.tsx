import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {FriendsMarker} from '../../../../domain/map/markers/marker';
import {
  AVATAR_SIZE,
  AVATAR_STEP,
  MAX_AVATAR_COUNT,
} from '../../../../domain/map/markers/markerGeometry';
import {radius} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {Avatar} from '../../Avatar';
import {MarkerLabel} from './MarkerLabel';

const RING_WIDTH = 2;

interface FriendAvatarsProps {
  marker: FriendsMarker;
}

export function FriendAvatars({marker}: FriendAvatarsProps): ReactElement {
  const {colors} = useTheme();
  const isStale = marker.friends.every(friend => friend.isStale);
  return (
    <>
      <View style={styles.row}>
        {marker.friends.slice(0, MAX_AVATAR_COUNT).map((friend, index) => (
          <View
            key={friend.uid}
            style={[
              styles.ring,
              index > 0 && styles.overlapping,
              {backgroundColor: colors.background},
            ]}>
            <Avatar
              uid={friend.uid}
              displayName={friend.displayName}
              size={AVATAR_SIZE - 2 * RING_WIDTH}
              isMuted={friend.isStale}
            />
          </View>
        ))}
      </View>
      <MarkerLabel
        text={marker.label}
        color={isStale ? colors.textMuted : colors.text}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  ring: {padding: RING_WIDTH, borderRadius: radius.pill},
  overlapping: {marginLeft: AVATAR_STEP - AVATAR_SIZE},
});
