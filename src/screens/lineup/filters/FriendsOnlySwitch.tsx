import type {ReactElement} from 'react';

import {Card} from '../../../components/Card';
import {SwitchRow} from '../../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {friendsOnlyChanged, selectFilters} from '../../../state/lineup/slice';

interface FriendsOnlySwitchProps {
  hasFriendSets: boolean;
}

export function FriendsOnlySwitch({
  hasFriendSets,
}: FriendsOnlySwitchProps): ReactElement {
  const dispatch = useAppDispatch();
  const {isFriendsOnly} = useAppSelector(selectFilters);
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
