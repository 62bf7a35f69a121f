import type {ReactElement, ReactNode} from 'react';
import {FlatList, type ListRenderItemInfo, StyleSheet} from 'react-native';

import type {Friend} from '../../../../domain/friends/friendLinks';
import {Avatar} from '../../../components/Avatar';
import {RowGroupItem} from '../../../components/RowGroupItem';
import {SectionLabel} from '../../../components/SectionLabel';
import {useAppSelector} from '../../../hooks/store';
import {useScreenScrollProps} from '../../../hooks/useScreenScrollProps';
import {selectFriendsAwaitingRemoval} from '../../../state/friends/selectors';
import {selectSortedFriends} from '../../../state/sharing/selectors';
import {spacing} from '../../../theme/metrics';
import {FriendRow} from './FriendRow';
import {QueuedCommandRow} from './QueuedCommandRow';

/** More than fit below the header. */
const INITIAL_ROW_COUNT = 6;
const ROWS_PER_BATCH = 2;
/** The height of the mounted rows, in screens. */
const WINDOW_SIZE = 3;

interface FriendListProps {
  header: ReactNode;
  footer: ReactElement;
}

/** The screen's scrolling body. */
export function FriendList({header, footer}: FriendListProps): ReactElement {
  const scrollProps = useScreenScrollProps(0);
  const currentFriends = useAppSelector(selectSortedFriends);
  const removedFriends = useAppSelector(selectFriendsAwaitingRemoval);
  const friends = [...removedFriends, ...currentFriends];
  const hasRows = friends.length > 0;

  function renderRow({
    item: friend,
    index,
  }: ListRenderItemInfo<Friend>): ReactElement {
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === friends.length - 1}>
        {index < removedFriends.length ? (
          <QueuedCommandRow
            command={{kind: 'remove', peerUid: friend.uid}}
            leading={<Avatar {...friend} isMuted />}
            title={friend.displayName}
            sendingText="Removing…"
            delayedText="Waiting for signal to remove. They may still see your last position."
          />
        ) : (
          <FriendRow friend={friend} />
        )}
      </RowGroupItem>
    );
  }

  return (
    <FlatList
      {...scrollProps}
      data={friends}
      keyExtractor={friend => friend.uid}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={WINDOW_SIZE}
      // On Android, clipping would take the focus from the header's code field.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <>
          {header}
          {hasRows && <SectionLabel label="Friends" />}
        </>
      }
      ListHeaderComponentStyle={[
        styles.header,
        hasRows && styles.headerAboveRows,
      ]}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  headerAboveRows: {paddingBottom: spacing.md},
  footer: {flexGrow: 1, paddingTop: spacing.md},
});
