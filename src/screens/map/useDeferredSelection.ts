import {useAppSelector} from '../../hooks/store';
import {useDeferredUnlessNull} from '../../hooks/useDeferredUnlessNull';
import {selectShownSelection} from '../../state/map/selectionSelectors';
import type {MapSelection} from '../../state/map/slice';

/** A sheet opens in a background render. It closes at once, because its subject may be gone. */
export function useDeferredSelection(): MapSelection | null {
  return useDeferredUnlessNull(useAppSelector(selectShownSelection));
}
