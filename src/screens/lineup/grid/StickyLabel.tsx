import type {ReactElement, ReactNode} from 'react';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';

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
  // Reanimated skips an update of unchanged numbers, but would apply a `transform` on every frame.
  const stickyStyle = useAnimatedStyle(() => ({
    left: clamp(scrollX.get() - range.x, 0, range.width),
    top: clamp(scrollY.get() - GRID_TOP_PADDING - range.y, 0, range.height),
  }));
  return (
    <Animated.View style={[{width}, stickyStyle]}>{children}</Animated.View>
  );
}
