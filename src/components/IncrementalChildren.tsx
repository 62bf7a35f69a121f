import {Children, type ReactElement, type ReactNode} from 'react';

import {useIncrementalValue} from '../hooks/useIncrementalValue';

interface IncrementalChildrenProps {
  batchSize: number;
  children: ReactNode;
}

/** Mounts the first `batchSize` children at once, and as many again in each later frame. */
export function IncrementalChildren({
  batchSize,
  children,
}: IncrementalChildrenProps): ReactElement {
  const childList = Children.toArray(children);
  // The limit ends one batch above the count, so that inserting a child does not unmount the last one.
  const limit = useIncrementalValue(
    childList.length + batchSize,
    batchSize,
    (current, target) => Math.min(current + batchSize, target),
  );
  return <>{childList.slice(0, limit)}</>;
}
