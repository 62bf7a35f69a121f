import type {ReactElement} from 'react';

import {formatCount} from '../../../../domain/text/textFormat';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectionChanged} from '../../../state/map/slice';
import {
  selectLocationTextsByUid,
  selectVisibleFixes,
} from '../../../state/sharing/selectors';
import {MapSheet} from '../components/MapSheet';

interface FriendGroupSheetProps {
  uids: string[];
}

export function FriendGroupSheet({
  uids,
}: FriendGroupSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const locationTextsByUid = useAppSelector(selectLocationTextsByUid);
  const visibleFixes = useAppSelector(selectVisibleFixes).filter(({fix}) =>
    uids.includes(fix.uid),
  );
  if (visibleFixes.length === 0) {
    return null;
  }
  const title = `${formatCount(visibleFixes.length, 'friend')} here`;
  return (
    <MapSheet label={title}>
      <SheetHeader title={title} />
      <RowGroup>
        {visibleFixes.map(({friend: {uid, displayName}, isStale}) => (
          <ListRow
            key={uid}
            leading={
              <Avatar uid={uid} displayName={displayName} isMuted={isStale} />
            }
            title={displayName}
            subtitle={locationTextsByUid.get(uid)}
            onPress={() => dispatch(selectionChanged({kind: 'friend', uid}))}
          />
        ))}
      </RowGroup>
    </MapSheet>
  );
}
