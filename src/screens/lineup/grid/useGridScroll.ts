import {useRef, useState} from 'react';
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {shallowEqual} from 'react-redux';

import type {GridLayout, Rectangle} from '../../../../domain/grid/gridLayout';
import {getGridWindow} from '../../../../domain/grid/gridWindow';

/** The scroll offsets on the UI thread, which move pinned content without a render. */
export interface ScrollOffsets {
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
}

interface GridScroll extends ScrollOffsets {
  /** Lags behind the scroll offsets: it is replaced only when that changes the mounted window. */
  viewport: Rectangle;
  updateViewport(change: Partial<Rectangle>): void;
  handleHorizontalScroll: ScrollHandlerProcessed;
  handleVerticalScroll: ScrollHandlerProcessed;
}

export function useGridScroll(
  layout: GridLayout,
  initialViewport: Rectangle,
): GridScroll {
  const scrollX = useSharedValue(initialViewport.x);
  const scrollY = useSharedValue(initialViewport.y);
  const [viewport, setViewport] = useState(initialViewport);
  const latestViewportRef = useRef(initialViewport);

  function updateViewport(change: Partial<Rectangle>): void {
    const previous = latestViewportRef.current;
    const next = {...previous, ...change};
    latestViewportRef.current = next;
    if (
      !shallowEqual(
        getGridWindow(layout, previous),
        getGridWindow(layout, next),
      )
    ) {
      setViewport(next);
    }
  }

  const handleHorizontalScroll = useAnimatedScrollHandler(
    ({contentOffset: {x}}) => {
      scrollX.set(x);
      scheduleOnRN(updateViewport, {x});
    },
  );
  const handleVerticalScroll = useAnimatedScrollHandler(
    ({contentOffset: {y}}) => {
      scrollY.set(y);
      scheduleOnRN(updateViewport, {y});
    },
  );

  return {
    scrollX,
    scrollY,
    viewport,
    updateViewport,
    handleHorizontalScroll,
    handleVerticalScroll,
  };
}
