import type {ReactElement} from 'react';

import {Card} from '../../../components/Card';
import {SwitchRow} from '../../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectFriendsBySetId} from '../../../state/friendPlans/selectors';
import {friendsOnlyChanged, selectFilters} from '../../../state/lineup/slice';

export function FriendsOnlySwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const {isFriendsOnly} = useAppSelector(selectFilters);
  const hasFriendSets = useAppSelector(
    state => selectFriendsBySetId(state).size > 0,
  );
  return (
    <Card>
      <SwitchRow
        title="Only sets my friends starred"
        subtitle={hasFriendSets ? null : 'No friend has shared their stars yet'}
        isOn={isFriendsOnly}
        isDisabled={!hasFriendSets && !isFriendsOnly}
        onChange={isOn => dispatch(friendsOnlyChanged(isOn))}
      />
    </Card>
  );
}
