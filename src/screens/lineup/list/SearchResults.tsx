import type {FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useLayoutEffect, useRef} from 'react';

import type {ListRow} from '../../../../domain/lineup/listRows';
import {useAppSelector} from '../../../hooks/store';
import {useSelectorWhile} from '../../../hooks/useSelectorWhile';
import {
  selectIsSearching,
  selectSearchRows,
} from '../../../state/lineup/searchSelectors';
import {selectFilters, selectQuery} from '../../../state/lineup/slice';
import {NoSearchResults} from './NoSearchResults';
import {SearchSummary} from './SearchSummary';
import {SetList} from './SetList';

/** New results start at the best match; the list must not hold on to a row of the previous ones. */
const NO_SCROLL_ANCHOR = {disabled: true};

export function SearchResults(): ReactElement {
  // When the query is cleared, its results stay until the day's list is ready.
  const query = useSelectorWhile(selectIsSearching, selectQuery);
  const rows = useSelectorWhile(selectIsSearching, selectSearchRows);
  const filters = useAppSelector(selectFilters);
  const listRef = useRef<FlashListRef<ListRow>>(null);

  useLayoutEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [query, filters]);

  if (rows.length === 0) {
    return <NoSearchResults />;
  }
  return (
    <SetList
      ref={listRef}
      rows={rows}
      query={query}
      ListHeaderComponent={SearchSummary}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
    />
  );
}
