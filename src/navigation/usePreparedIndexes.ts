import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {useAppSelector} from '../hooks/store';
import {
  selectPack,
  selectSetsByArtistId,
  selectSetsByStageId,
} from '../state/festival/selectors';
import {selectSearchIndex} from '../state/lineup/searchSelectors';
import {
  selectFacilityIndex,
  selectMapScene,
  selectPathGraph,
  selectPathNetwork,
} from '../state/map/sceneSelectors';
import type {AppSelector, RootState} from '../state/types';

/** After the first rows are drawn, and before the user can have typed. */
const FIRST_DELAY_MS = 600;
const INTERVAL_MS = 30;
/** Each follows its inputs, so that a task builds only one. */
const INDEX_SELECTORS: AppSelector<unknown>[] = [
  selectSearchIndex,
  selectSetsByArtistId,
  selectPathNetwork,
  selectPathGraph,
  selectFacilityIndex,
  selectMapScene,
  selectSetsByStageId,
];

/** Builds the festival's memoised indexes, one per task, so that no first use waits for them. */
export function usePreparedIndexes(): void {
  const store = useStore<RootState>();
  const pack = useAppSelector(selectPack);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleSelector(index: number, delayMs: number): void {
      const selector = INDEX_SELECTORS[index];
      if (selector) {
        timer = setTimeout(() => {
          selector(store.getState());
          scheduleSelector(index + 1, INTERVAL_MS);
        }, delayMs);
      }
    }

    scheduleSelector(0, FIRST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pack, store]);
}
