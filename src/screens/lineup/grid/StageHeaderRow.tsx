import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import type {GridColumn} from '../../../../domain/grid/gridLayout';
import {TIME_AXIS_WIDTH} from './gridMetrics';
import {StageHeader} from './StageHeader';
import type {ScrollOffsets} from './useGridScroll';

const HEADER_HEIGHT = 46;

interface StageHeaderRowProps extends ScrollOffsets {
  columns: readonly GridColumn[];
  contentWidth: number;
  scale: number;
}

/** Stays above the grid and follows its horizontal offset. */
export function StageHeaderRow({
  columns,
  contentWidth,
  scale,
  scrollX,
  scrollY,
}: StageHeaderRowProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -scrollX.get()}],
  }));
  return (
    <View
      role="group"
      aria-label="Stages"
      style={[
        styles.row,
        {height: HEADER_HEIGHT * scale, marginLeft: TIME_AXIS_WIDTH * scale},
      ]}>
      <Animated.View
        style={[styles.headers, {width: contentWidth}, offsetStyle]}>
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
  );
}

const styles = StyleSheet.create({
  row: {overflow: 'hidden'},
  headers: {flex: 1},
});
