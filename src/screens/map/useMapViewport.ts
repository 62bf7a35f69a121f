import {useDeferredValue, useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type {Viewport} from '../../../domain/map/camera';
import {useSelectorWhile} from '../../hooks/useSelectorWhile';
import {selectIsSheetHeightCurrent} from '../../state/map/selectionSelectors';
import {selectSheetHeight} from '../../state/map/slice';
import {TAB_BAR_HEIGHT} from '../../theme/metrics';

const ESTIMATED_HEADER_HEIGHT = 52;
const ESTIMATED_FOOTER_HEIGHT = 80;
/** With the camera's own padding, it keeps the ends of a route above the scale bar. */
const SCALE_BAR_CLEARANCE = 24;

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface MapViewport {
  viewport: Viewport;
  isSheetOpen: boolean;
  onMapLayout: LayoutHandler;
  onHeaderLayout: LayoutHandler;
  onFooterLayout: LayoutHandler;
}

/** Starts from an estimate, so that the map draws in its first frame. A hidden view keeps its last height. */
function useMeasuredHeight(estimate: number): [number, LayoutHandler] {
  const [height, setHeight] = useState(estimate);
  return [
    height,
    ({nativeEvent}) => setHeight(nativeEvent.layout.height || height),
  ];
}

export function useMapViewport(): MapViewport {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const sheetHeight = useDeferredValue(
    useSelectorWhile(selectIsSheetHeightCurrent, selectSheetHeight),
  );
  const [height, onMapLayout] = useMeasuredHeight(
    frame.height - TAB_BAR_HEIGHT - insets.bottom,
  );
  const [topInset, onHeaderLayout] = useMeasuredHeight(
    insets.top + ESTIMATED_HEADER_HEIGHT,
  );
  const [footerHeight, onFooterLayout] = useMeasuredHeight(
    ESTIMATED_FOOTER_HEIGHT,
  );

  const isSheetOpen = sheetHeight > 0;
  // A sheet rises from the bottom of the screen, so its lower part covers the tab bar, not the map.
  const sheetOverlap = Math.max(0, sheetHeight - (frame.height - height));
  const bottomInset = isSheetOpen
    ? sheetOverlap
    : footerHeight + SCALE_BAR_CLEARANCE;
  const viewport = useMemo(
    () => ({width: frame.width, height, topInset, bottomInset}),
    [frame.width, height, topInset, bottomInset],
  );
  return {viewport, isSheetOpen, onMapLayout, onHeaderLayout, onFooterLayout};
}
