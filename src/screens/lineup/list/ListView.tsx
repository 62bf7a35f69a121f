import {type ReactElement, useDeferredValue} from 'react';

import {DeferredMount} from '../../../components/DeferredMount';
import {useAppSelector} from '../../../hooks/store';
import {selectDayList} from '../../../state/lineup/listSelectors';
import {selectIsSearching} from '../../../state/lineup/searchSelectors';
import {selectFilters} from '../../../state/lineup/slice';
import {DaySelector} from '../components/DaySelector';
import {FilterChipRow} from '../filters/FilterChipRow';
import {DaySetList} from './DaySetList';
import {SearchBar} from './SearchBar';
import {SearchResults} from './SearchResults';

interface ListViewProps {
  date: string;
}

export function ListView({date}: ListViewProps): ReactElement {
  const isSearching = useAppSelector(selectIsSearching);
  // Changes together with the list, which would otherwise be resized just before it is replaced.
  const hasDaySelector = useDeferredValue(!isSearching);
  const filters = useAppSelector(selectFilters);
  const dayList = useAppSelector(selectDayList);
  return (
    <>
      <SearchBar />
      {hasDaySelector && <DaySelector date={date} />}
      <FilterChipRow />
      <DeferredMount>
        {isSearching ? (
          <SearchResults key="search" />
        ) : (
          // Another day or filter is another list, which opens at the current time again.
          <DaySetList
            key={JSON.stringify([date, filters])}
            date={date}
            dayList={dayList}
          />
        )}
      </DeferredMount>
    </>
  );
}
