import {useDeferredValue} from 'react';

import {useAppSelector} from '../../hooks/store';
import {selectShownSelection} from '../../state/map/selectionSelectors';
import type {MapSelection} from '../../state/map/slice';

/** A sheet opens in a background render. It closes at once, because its subject may be gone. */
export function useDeferredSelection(): MapSelection | null {
  const selection = useAppSelector(selectShownSelection);
  const deferredSelection = useDeferredValue(selection);
  return selection && deferredSelection;
}
