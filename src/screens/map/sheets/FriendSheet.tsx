import type {ReactElement} from 'react';

import {describePoint} from '../../../../domain/map/describePoint';
import {joinDetails} from '../../../../domain/text/textFormat';
import {formatTimeAgo} from '../../../../domain/time/timeFormat';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectNowMs} from '../../../state/device/slice';
import {selectFriendsByUid} from '../../../state/friends/selectors';
import {navigationRequested} from '../../../state/navigation/slice';
import {selectVisibleFix} from '../../../state/sharing/selectors';
import {MapSheet} from '../components/MapSheet';
import {useWalkSummary} from './useWalkSummary';
import {WalkHereButton} from './WalkHereButton';

interface FriendSheetProps {
  uid: string;
}

export function FriendSheet({uid}: FriendSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const pack = useFestivalPack();
  const friend = useAppSelector(state => selectFriendsByUid(state).get(uid));
  const visibleFix = useAppSelector(state => selectVisibleFix(state, uid));
  const nowMs = useAppSelector(selectNowMs);
  const walkSummary = useWalkSummary(visibleFix?.fix ?? null);
  if (!friend) {
    return null;
  }
  const {displayName} = friend;
  const footer = (
    <ButtonRow>
      <Button
        icon="radar"
        label="Find Nearby"
        variant="outlined"
        onPress={() =>
          dispatch(navigationRequested({screen: 'Proximity', friendUid: uid}))
        }
      />
      {visibleFix && (
        <WalkHereButton
          point={visibleFix.fix}
          label={displayName}
          target={{kind: 'friend', uid}}
        />
      )}
    </ButtonRow>
  );
  return (
    <MapSheet label={displayName} footer={footer}>
      <SheetHeader
        leading={
          <Avatar
            uid={uid}
            displayName={displayName}
            size={48}
            isMuted={visibleFix?.isStale ?? true}
          />
        }
        title={displayName}
        subtitle={
          visibleFix
            ? `Updated ${formatTimeAgo(visibleFix.fix.at, nowMs)}`
            : 'No recent location'
        }
      />
      {visibleFix && (
        <Card>
          <ListRow
            icon={walkSummary ? 'walk' : 'map-marker-outline'}
            title={walkSummary ?? 'Last position'}
            subtitle={joinDetails([
              describePoint(pack, visibleFix.fix),
              visibleFix.isStale
                ? 'may have moved since'
                : `accurate to ${Math.ceil(visibleFix.fix.accuracyM)} m`,
            ])}
          />
        </Card>
      )}
    </MapSheet>
  );
}
