import type {ReactElement} from 'react';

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
  const filters = useAppSelector(selectFilters);
  const dayList = useAppSelector(selectDayList);
  return (
    <>
      <SearchBar />
      {!isSearching && <DaySelector date={date} />}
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
