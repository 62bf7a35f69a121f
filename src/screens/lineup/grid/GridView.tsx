import {type ReactElement, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';

import {createGridLayout} from '../../../../domain/grid/gridLayout';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {
  selectDayEntries,
  selectIsCurrentDayShown,
} from '../../../state/lineup/daySelectors';
import {selectFilterCount} from '../../../state/lineup/listSelectors';
import {FilterChipRow} from '../filters/FilterChipRow';
import {MAX_GRID_SCALE} from './gridMetrics';
import {ScheduleGrid} from './ScheduleGrid';

interface GridViewProps {
  date: string;
}

export function GridView({date}: GridViewProps): ReactElement {
  const {festival} = useFestivalPack();
  const entries = useAppSelector(selectDayEntries);
  const hasFilters = useAppSelector(state => selectFilterCount(state) > 0);
  const nowMs = useAppSelector(state =>
    selectIsCurrentDayShown(state) ? selectNowMinuteMs(state) : null,
  );
  const {fontScale} = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_GRID_SCALE);
  const layout = useMemo(
    () => createGridLayout(festival, entries, scale),
    [festival, entries, scale],
  );
  return (
    <>
      {hasFilters && <FilterChipRow />}
      <ScheduleGrid key={date} layout={layout} scale={scale} nowMs={nowMs} />
    </>
  );
}
