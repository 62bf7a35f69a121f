import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Friend} from '../../../domain/friends/friendLinks';
import {formatNameList} from '../../../domain/text/textFormat';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';

const MAX_AVATAR_COUNT = 3;

interface FriendAvatarRowProps {
  friends: readonly Friend[];
  avatarSize?: number;
}

export function FriendAvatarRow({
  friends,
  avatarSize = 22,
}: FriendAvatarRowProps): ReactElement | null {
  if (friends.length === 0) {
    return null;
  }
  return (
    <View style={[styles.row, {gap: avatarSize / 6}]}>
      {friends.slice(0, MAX_AVATAR_COUNT).map(({uid, displayName}) => (
        <Avatar
          key={uid}
          uid={uid}
          displayName={displayName}
          size={avatarSize}
        />
      ))}
      <AppText variant="caption" numberOfLines={2} style={styles.names}>
        {formatNameList(friends.map(friend => friend.displayName))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginTop: 2},
  names: {flex: 1, marginLeft: 3},
});
