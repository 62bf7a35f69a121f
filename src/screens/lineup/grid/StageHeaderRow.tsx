import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import type {GridColumn} from '../../../../domain/grid/gridLayout';
import {FilterButton} from '../filters/FilterButton';
import {TIME_AXIS_WIDTH} from './gridMetrics';
import {StageHeader} from './StageHeader';
import type {ScrollOffsets} from './useGridScroll';

const HEADER_HEIGHT = 46;

interface StageHeaderRowProps extends ScrollOffsets {
  columns: readonly GridColumn[];
  scale: number;
}

/** Stays above the grid and follows its horizontal offset. */
export function StageHeaderRow({
  columns,
  scale,
  scrollX,
  scrollY,
}: StageHeaderRowProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -scrollX.get()}],
  }));
  return (
    <View style={[styles.row, {height: HEADER_HEIGHT * scale}]}>
      <View style={[styles.corner, {width: TIME_AXIS_WIDTH * scale}]}>
        <FilterButton />
      </View>
      <View role="group" aria-label="Stages" style={styles.clip}>
        <Animated.View style={[styles.headers, offsetStyle]}>
          {columns.map(column => (
            <StageHeader
              key={column.stage.id}
              column={column}
              scrollX={scrollX}
              scrollY={scrollY}
            />
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  corner: {alignItems: 'center'},
  clip: {flex: 1, overflow: 'hidden'},
  headers: {flex: 1},
});
