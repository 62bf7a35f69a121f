import {type ReactElement, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {
  getTimeY,
  type GridLayout,
  type Rectangle,
} from '../../../../domain/grid/gridLayout';
import {
  getGridWindow,
  getOpeningY,
  listWindowCells,
  listWindowColumns,
} from '../../../../domain/grid/gridWindow';
import {containsTime} from '../../../../domain/time/units';
import {useIncrementalItems} from '../../../hooks/useIncrementalItems';
import {spacing} from '../../../theme/metrics';
import {
  BACK_TO_NOW_CLEARANCE,
  BackToNowButton,
  type NowPosition,
} from '../components/BackToNowButton';
import {useScrollToNow} from '../components/useScrollToNow';
import {GRID_TOP_PADDING, TIME_AXIS_WIDTH} from './gridMetrics';
import {NowLine} from './NowLine';
import {SetCell} from './SetCell';
import {StageHeaderRow} from './StageHeaderRow';
import {TimeSlots} from './TimeSlots';
import {useGridScroll} from './useGridScroll';

/** The part of the screen that the cells fill, until it is measured. */
const ESTIMATED_HEIGHT_FRACTION = 0.6;
const CELLS_PER_FRAME = 5;

interface ScheduleGridProps {
  layout: GridLayout;
  scale: number;
  /** Null unless the grid shows the current day. */
  nowMs: number | null;
}

function getNowPosition(nowY: number, viewport: Rectangle): NowPosition {
  if (nowY < viewport.y) {
    return 'above';
  }
  return nowY > viewport.y + viewport.height ? 'below' : 'visible';
}

export function ScheduleGrid({
  layout,
  scale,
  nowMs,
}: ScheduleGridProps): ReactElement {
  const {axis, width, height} = layout;
  const axisWidth = TIME_AXIS_WIDTH * scale;
  const frame = useSafeAreaFrame();
  const initialHeight = frame.height * ESTIMATED_HEIGHT_FRACTION;
  const verticalScrollRef = useRef<Animated.ScrollView>(null);
  const hasOpenedRef = useRef(false);

  const nowY = Math.min(Math.max(getTimeY(axis, nowMs ?? 0), 0), height);
  const openingY = getOpeningY(layout, nowMs);
  const {viewport, updateViewport, scrollX, scrollY, ...scrollHandlers} =
    useGridScroll(layout, {
      x: 0,
      // The scroll view stops at the end of the content, and sends no event when it cannot move.
      y: Math.max(0, Math.min(openingY, height - initialHeight)),
      width: frame.width - axisWidth,
      height: initialHeight,
    });
  const windowCells = useMemo(
    () => listWindowCells(layout, getGridWindow(layout, viewport)),
    [layout, viewport],
  );
  const cells = useIncrementalItems(windowCells, CELLS_PER_FRAME);
  const nowPosition = getNowPosition(nowY, viewport);

  function scrollToNow(): void {
    verticalScrollRef.current?.scrollTo({y: openingY});
  }
  useScrollToNow(nowPosition === 'visible', scrollToNow);

  function scrollToInitialOffset(): void {
    if (!hasOpenedRef.current) {
      hasOpenedRef.current = true;
      verticalScrollRef.current?.scrollTo({y: openingY, animated: false});
    }
  }

  return (
    <View style={styles.grid}>
      <StageHeaderRow
        columns={listWindowColumns(layout, getGridWindow(layout, viewport))}
        contentWidth={width}
        scale={scale}
        scrollX={scrollX}
        scrollY={scrollY}
      />
      <Animated.ScrollView
        ref={verticalScrollRef}
        testID="grid-times"
        onScroll={scrollHandlers.handleVerticalScroll}
        onContentSizeChange={scrollToInitialOffset}
        onLayout={({nativeEvent}) =>
          updateViewport({
            width: nativeEvent.layout.width - axisWidth,
            height: nativeEvent.layout.height,
          })
        }
        contentContainerStyle={styles.content}>
        <View style={{height}}>
          <TimeSlots axis={axis} axisWidth={axisWidth} nowMs={nowMs} />
          <Animated.ScrollView
            horizontal
            testID="grid-stages"
            onScroll={scrollHandlers.handleHorizontalScroll}
            showsHorizontalScrollIndicator={false}
            style={{marginLeft: axisWidth}}>
            <View style={{width: width + spacing.md, height}}>
              {cells.map(cell => (
                <SetCell
                  key={cell.key}
                  cell={cell}
                  scale={scale}
                  scrollX={scrollX}
                  scrollY={scrollY}
                />
              ))}
            </View>
          </Animated.ScrollView>
          {nowMs !== null && containsTime(axis, nowMs) && (
            <NowLine nowMs={nowMs} y={nowY} axisWidth={axisWidth} />
          )}
        </View>
      </Animated.ScrollView>
      <BackToNowButton nowPosition={nowPosition} onScrollToNow={scrollToNow} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
  content: {paddingTop: GRID_TOP_PADDING, paddingBottom: BACK_TO_NOW_CLEARANCE},
});
