import {type ReactElement, useState} from 'react';

import type {Friend} from '../../../../domain/friends/friendLinks';
import {formatDistance, formatWalk} from '../../../../domain/geo/walking';
import {joinDetails} from '../../../../domain/text/textFormat';
import {Avatar} from '../../../components/Avatar';
import {useFriendLocationText} from '../../../components/friends/useFriendLocationText';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {ConfirmSheet} from '../../../components/sheet/ConfirmSheet';
import {Sheet} from '../../../components/sheet/Sheet';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useWalkTo} from '../../../hooks/useWalkTo';
import {commandQueued} from '../../../state/friends/slice';
import {selectVisibleFix} from '../../../state/sharing/selectors';
import {useTheme} from '../../../theme/useTheme';
import {useFriendActions} from './useFriendActions';

interface FriendOptionsSheetProps {
  friend: Friend;
  onClose(): void;
}

export function FriendOptionsSheet({
  friend,
  onClose,
}: FriendOptionsSheetProps): ReactElement {
  const {uid, displayName} = friend;
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {showOnMap, startDirections, openProximity} = useFriendActions(friend);
  const locationText = useFriendLocationText(uid);
  const visibleFix = useAppSelector(state => selectVisibleFix(state, uid));
  const walk = useWalkTo(visibleFix?.fix ?? null);
  const [isRemoving, setIsRemoving] = useState(false);

  if (isRemoving) {
    return (
      <ConfirmSheet
        title={`Remove ${displayName}?`}
        message="You’ll stop seeing each other’s location, pins and plans. They won’t get a notification."
        confirmLabel="Remove"
        onConfirm={() =>
          dispatch(commandQueued({kind: 'remove', peerUid: uid}))
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet label={displayName} onClose={onClose}>
      <SheetHeader
        leading={<Avatar {...friend} size={52} isMuted={visibleFix?.isStale} />}
        title={displayName}
        subtitle={locationText}
      />
      <RowGroup>
        {visibleFix && (
          <ListRow
            icon="map-marker-outline"
            title="Show on map"
            onPress={showOnMap}
          />
        )}
        {visibleFix && (
          <ListRow
            icon="walk"
            title="Walk here"
            subtitle={
              walk && walk.minutes > 0
                ? joinDetails([
                    formatDistance(walk.distanceM),
                    formatWalk(walk),
                  ])
                : null
            }
            onPress={() => startDirections(visibleFix.fix)}
          />
        )}
        <ListRow
          icon="radar"
          title="Find Nearby"
          subtitle="By Bluetooth, with no signal needed"
          onPress={openProximity}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="account-remove-outline"
          title="Remove friend"
          color={colors.danger}
          onPress={() => setIsRemoving(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
