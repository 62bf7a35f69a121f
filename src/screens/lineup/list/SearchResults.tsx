import type {FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useLayoutEffect, useRef} from 'react';

import type {ListRow} from '../../../../domain/lineup/listRows';
import {useAppSelector} from '../../../hooks/store';
import {useSelectorWhile} from '../../../hooks/useSelectorWhile';
import {selectIsSearching} from '../../../state/lineup/searchSelectors';
import {selectFilters, selectQuery} from '../../../state/lineup/slice';
import {NoSearchResults} from './NoSearchResults';
import {SearchSummary} from './SearchSummary';
import {SetList} from './SetList';
import {useSearchRows} from './useSearchRows';

/** New results start at the best match; the list must not hold on to a row of the previous ones. */
const NO_SCROLL_ANCHOR = {disabled: true};

export function SearchResults(): ReactElement {
  const query = useSelectorWhile(selectIsSearching, selectQuery);
  const rows = useSearchRows();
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
      ListHeaderComponent={SearchSummary}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
    />
  );
}
