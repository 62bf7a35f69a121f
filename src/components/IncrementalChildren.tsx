import {Children, type ReactElement, type ReactNode} from 'react';

import {useIncrementalValue} from '../hooks/useIncrementalValue';

interface IncrementalChildrenProps {
  batchSize: number;
  /** Defaults to `batchSize`. */
  initialCount?: number;
  children: ReactNode;
}

/** Mounts `initialCount` children at once, and `batchSize` more in each later frame. */
export function IncrementalChildren({
  batchSize,
  initialCount = batchSize,
  children,
}: IncrementalChildrenProps): ReactElement {
  const childList = Children.toArray(children);
  // The limit ends one batch above the count, so that inserting a child does not unmount the last one.
  const limit = useIncrementalValue(childList.length + batchSize, {
    initialValue: initialCount,
    getNextValue: (current, target) => Math.min(current + batchSize, target),
    isInterruptible: true,
  });
  return <>{childList.slice(0, limit)}</>;
}
