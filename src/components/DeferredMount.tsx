import {type ReactElement, useDeferredValue} from 'react';

interface DeferredMountProps {
  children: ReactElement;
}

/**
 * Mounts its child in a background render that a touch can interrupt. When the child's key changes,
 * the previous child stays until the new one is ready. Updates are not deferred, because FlashList
 * changes its own state while it renders, which is unsafe in a render that can be discarded.
 */
export function DeferredMount({
  children,
}: DeferredMountProps): ReactElement | null {
  const mountedChild = useDeferredValue<ReactElement | null>(children, null);
  return mountedChild?.key === children.key ? children : mountedChild;
}
