import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';

import {useIncrementalValue} from '../../../hooks/useIncrementalValue';

const EMPTY_STEP = {style: {maxHeight: 0}, drawDistance: 0, data: []};
/** Each adds about one row. The first reaches past a heading, so that both kinds of row are measured. */
const MAX_HEIGHTS = [60, 130, 200, 270, 340, 410, 480, 550];
const MAX_DRAW_DISTANCE = 180;
/** A distance of 1 adds only the row above the viewport, which moves all the others. */
const DRAW_DISTANCES = [0, 1, 45, 90, 135, MAX_DRAW_DISTANCE];
const VIEWPORT_STEPS = [
  ...MAX_HEIGHTS.map(maxHeight => ({style: {maxHeight}, drawDistance: 0})),
  ...DRAW_DISTANCES.map(drawDistance => ({drawDistance})),
];
/** The later rows wait for the last step, because FlashList would move them after each measurement. */
const INITIAL_ROW_COUNT = 30;

interface IncrementalListProps<Item> extends Omit<
  FlashListProps<Item>,
  'drawDistance' | 'style'
> {
  ref?: Ref<FlashListRef<Item>>;
  /** An empty row of typical height. FlashList estimates the offset of every row from these, in a step of its own. */
  renderPlaceholder?: ListRenderItem<Item>;
}

/** FlashList fills its viewport in one task, so the viewport of a new list grows frame by frame. */
export function IncrementalList<Item>({
  renderPlaceholder,
  data,
  ...listProps
}: IncrementalListProps<Item>): ReactElement | null {
  const placeholderSteps = renderPlaceholder
    ? [{...VIEWPORT_STEPS[0], renderItem: renderPlaceholder}]
    : [];
  const steps = [
    EMPTY_STEP,
    ...placeholderSteps,
    ...VIEWPORT_STEPS,
    {drawDistance: MAX_DRAW_DISTANCE, data},
  ];
  const initialData = data?.slice(
    0,
    (listProps.initialScrollIndex ?? 0) + INITIAL_ROW_COUNT,
  );
  const stepCount = useIncrementalValue(steps.length, {
    initialValue: 0,
    getNextValue: (count, total) => Math.min(count + 1, total),
    isInterruptible: false,
  });
  const stepProps = steps[stepCount - 1];
  // The first frame is left to the unmounting of the previous list.
  return stepProps ? (
    <FlashList {...listProps} data={initialData} {...stepProps} />
  ) : null;
}
