import type {ReactElement} from 'react';

import {formatCount} from '../../../../domain/text/textFormat';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/sheet/Sheet';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectFriendsBySetId} from '../../../state/friendPlans/selectors';
import {
  selectFilterCount,
  selectShownSetCount,
} from '../../../state/lineup/listSelectors';
import {filtersCleared} from '../../../state/lineup/slice';
import {FilterOptions} from './FilterOptions';
import {FriendsOnlySwitch} from './FriendsOnlySwitch';

interface FilterSheetProps {
  onClose(): void;
}

/** Every change applies at once; the button only closes the sheet. */
export function FilterSheet({onClose}: FilterSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const filterCount = useAppSelector(selectFilterCount);
  const setCount = useAppSelector(selectShownSetCount);
  const hasFriendSets = useAppSelector(
    state => selectFriendsBySetId(state).size > 0,
  );
  const friendsSwitch = <FriendsOnlySwitch hasFriendSets={hasFriendSets} />;
  return (
    <Sheet
      label="Filters"
      onClose={onClose}
      footer={
        <Button
          label={
            setCount > 0
              ? `Show ${formatCount(setCount, 'set')}`
              : 'No sets match'
          }
          variant={setCount > 0 ? 'filled' : 'outlined'}
          onPress={onClose}
        />
      }>
      <SheetHeader
        title="Filters"
        trailing={
          <Button
            label="Clear all"
            variant="text"
            size="compact"
            isDisabled={filterCount === 0}
            onPress={() => dispatch(filtersCleared())}
          />
        }
      />
      {hasFriendSets && friendsSwitch}
      <FilterOptions />
      {!hasFriendSets && friendsSwitch}
    </Sheet>
  );
}
