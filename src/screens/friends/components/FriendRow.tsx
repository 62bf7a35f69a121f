import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Friend} from '../../../../domain/friends/friendLinks';
import {Avatar} from '../../../components/Avatar';
import {useFriendLocationText} from '../../../components/friends/useFriendLocationText';
import {IconButton} from '../../../components/IconButton';
import {useAppSelector} from '../../../hooks/store';
import {selectVisibleFix} from '../../../state/sharing/selectors';
import {useTheme} from '../../../theme/useTheme';
import {PeerRow} from './PeerRow';
import {useFriendActions} from './useFriendActions';

interface FriendRowProps {
  friend: Friend;
}

export const FriendRow = memo(({friend}: FriendRowProps): ReactElement => {
  const {colors} = useTheme();
  const {openSheet, showOnMap, openProximity} = useFriendActions(friend);
  const locationText = useFriendLocationText(friend.uid);
  const hasFix = useAppSelector(
    state => selectVisibleFix(state, friend.uid) !== null,
  );
  const isStale = useAppSelector(
    state => selectVisibleFix(state, friend.uid)?.isStale,
  );
  return (
    <PeerRow
      leading={<Avatar {...friend} isMuted={isStale} />}
      title={friend.displayName}
      subtitle={locationText}
      onPress={hasFix ? showOnMap : openSheet}>
      <IconButton
        icon="radar"
        label={`Find ${friend.displayName} nearby`}
        variant="raised"
        color={colors.accent}
        onPress={openProximity}
      />
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-vertical"
          label={`More for ${friend.displayName}`}
          variant="plain"
          color={colors.textMuted}
          onPress={openSheet}
        />
      </View>
    </PeerRow>
  );
});

const styles = StyleSheet.create({
  menuButton: {marginLeft: -6, marginRight: -10},
});
