import type {ReactElement, ReactNode} from 'react';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type {Rectangle} from '../../../../domain/grid/gridLayout';
import {GRID_TOP_PADDING} from './gridMetrics';
import type {ScrollOffsets} from './useGridScroll';

interface StickyLabelProps extends ScrollOffsets {
  /** The positions that the label's top left corner can take. */
  range: Rectangle;
  width: number;
  children: ReactNode;
}

/** Keeps the label of a wide or tall area in view while the area's corner is scrolled out. */
export function StickyLabel({
  range,
  width,
  scrollX,
  scrollY,
  children,
}: StickyLabelProps): ReactElement {
  // Derived values, so that the style updates only on the frames in which the label moves.
  const translateX = useDerivedValue(() =>
    clamp(scrollX.get() - range.x, 0, range.width),
  );
  const translateY = useDerivedValue(() =>
    clamp(scrollY.get() - GRID_TOP_PADDING - range.y, 0, range.height),
  );
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translateX.get()}, {translateY: translateY.get()}],
  }));
  return (
    <Animated.View style={[{width}, stickyStyle]}>{children}</Animated.View>
  );
}
