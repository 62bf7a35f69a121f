import type {ReactElement} from 'react';

import {describeHiddenSets} from '../../../../domain/lineup/setFilters';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {StateMessage} from '../../../components/StateMessage';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {useSelectorWhile} from '../../../hooks/useSelectorWhile';
import {selectHiddenSetCount} from '../../../state/lineup/listSelectors';
import {selectIsSearching} from '../../../state/lineup/searchSelectors';
import {
  filtersCleared,
  queryChanged,
  selectFilters,
} from '../../../state/lineup/slice';
import {FilterSuggestions} from './FilterSuggestions';

export function NoSearchResults(): ReactElement {
  const dispatch = useAppDispatch();
  const {festival} = useFestivalPack();
  const filters = useAppSelector(selectFilters);
  const hiddenCount = useSelectorWhile(selectIsSearching, selectHiddenSetCount);
  const {text, actionLabel} = describeHiddenSets(hiddenCount, filters);
  return (
    <ScreenScrollView>
      <FilterSuggestions />
      {hiddenCount > 0 ? (
        <StateMessage
          icon="filter-off-outline"
          title={text}
          message="Your filters hide every match."
          action={{
            label: actionLabel,
            onPress: () => dispatch(filtersCleared()),
          }}
        />
      ) : (
        <StateMessage
          icon="magnify"
          title="No acts found"
          message={`Nobody by that name plays ${festival.name} on any day.`}
          action={{
            label: 'Show the lineup',
            onPress: () => dispatch(queryChanged('')),
          }}
        />
      )}
    </ScreenScrollView>
  );
}
