import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';

import {useIncrementalValue} from '../../../hooks/useIncrementalValue';

/**
 * The first step mounts the empty list, and each later one about one row. The second must reach past
 * a heading, because FlashList estimates all earlier rows from the ones that it measures then.
 */
const VIEWPORT_STEPS = [
  {style: {maxHeight: 0}, drawDistance: 0, data: []},
  ...[60, 130, 200, 270, 340, 410, 480].map(maxHeight => ({
    style: {maxHeight},
    drawDistance: 0,
  })),
  ...[0, 60, 120, 180].map(drawDistance => ({drawDistance})),
];

interface IncrementalListProps<Item> extends Omit<
  FlashListProps<Item>,
  'drawDistance' | 'style'
> {
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList fills its viewport in one task, so the viewport of a new list grows frame by frame. */
export function IncrementalList<Item>(
  props: IncrementalListProps<Item>,
): ReactElement | null {
  const stepCount = useIncrementalValue(VIEWPORT_STEPS.length, {
    initialValue: 0,
    getNextValue: count => count + 1,
    isInterruptible: false,
  });
  const viewport = VIEWPORT_STEPS[stepCount - 1];
  // The first frame is left to the unmounting of the previous list.
  return viewport ? <FlashList {...props} {...viewport} /> : null;
}
