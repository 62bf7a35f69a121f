import type {ListRow} from '../../../../domain/lineup/listRows';
import {useIncrementalValue} from '../../../hooks/useIncrementalValue';
import {useSelectorWhile} from '../../../hooks/useSelectorWhile';
import {
  selectIsSearching,
  selectSearchRows,
} from '../../../state/lineup/searchSelectors';

const ROWS_PER_FRAME = 1;
/** More than a list mounts at its top. The later rows change in one step. */
const TOP_ROW_COUNT = 12;

function replaceNextRows(
  current: readonly ListRow[],
  target: readonly ListRow[],
): readonly ListRow[] {
  const changedIndex = target
    .slice(0, TOP_ROW_COUNT)
    .findIndex((row, index) => row.key !== current[index]?.key);
  const endIndex = changedIndex + ROWS_PER_FRAME;
  if (changedIndex === -1 || endIndex >= target.length) {
    return target;
  }
  return [
    ...target.slice(0, endIndex),
    ...current.slice(endIndex, target.length),
  ];
}

/**
 * The rows of a new query replace the previous ones from the top, so that typing is never blocked.
 * When the query is cleared, its rows stay until the day's list is ready.
 */
export function useSearchRows(): readonly ListRow[] {
  const rows = useSelectorWhile(selectIsSearching, selectSearchRows);
  return useIncrementalValue<readonly ListRow[]>(rows, {
    initialValue: rows,
    getNextValue: replaceNextRows,
    isInterruptible: false,
  });
}
