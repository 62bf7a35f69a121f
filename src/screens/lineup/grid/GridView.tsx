import {type ReactElement, useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {createGridLayout} from '../../../../domain/grid/gridLayout';
import {DeferredMount} from '../../../components/DeferredMount';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {selectIsCurrentDayShown} from '../../../state/lineup/daySelectors';
import {
  selectFilterCount,
  selectGridEntries,
} from '../../../state/lineup/listSelectors';
import {selectFilters} from '../../../state/lineup/slice';
import {spacing} from '../../../theme/metrics';
import {FilterButton} from '../filters/FilterButton';
import {FilterChipRow} from '../filters/FilterChipRow';
import {NoMatchingSets} from '../filters/NoMatchingSets';
import {MAX_GRID_SCALE, TIME_AXIS_WIDTH} from './gridMetrics';
import {ScheduleGrid} from './ScheduleGrid';

interface GridViewProps {
  date: string;
}

export function GridView({date}: GridViewProps): ReactElement {
  const {festival} = useFestivalPack();
  const entries = useAppSelector(selectGridEntries);
  const stageIds = useAppSelector(state => selectFilters(state).stageIds);
  const hasFilters = useAppSelector(state => selectFilterCount(state) > 0);
  const nowMs = useAppSelector(state =>
    selectIsCurrentDayShown(state) ? selectNowMinuteMs(state) : null,
  );
  const {fontScale} = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_GRID_SCALE);
  const minWidth =
    useSafeAreaFrame().width - TIME_AXIS_WIDTH * scale - spacing.md;
  const layout = useMemo(
    () => createGridLayout(festival, entries, {scale, minWidth}),
    [festival, entries, scale, minWidth],
  );
  return (
    <>
      {hasFilters && <FilterChipRow />}
      <View style={styles.grid}>
        {entries.length > 0 ? (
          <DeferredMount>
            <ScheduleGrid
              key={[date, ...stageIds].join()}
              layout={layout}
              scale={scale}
              nowMs={nowMs}
            />
          </DeferredMount>
        ) : (
          <NoMatchingSets date={date} />
        )}
        <View style={styles.corner}>
          <FilterButton variant="plain" />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
  corner: {position: 'absolute', top: 0, left: spacing.xs},
});
