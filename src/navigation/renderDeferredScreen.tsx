import type {ReactElement} from 'react';

import {DeferredMount} from '../components/DeferredMount';

interface ScreenLayoutProps {
  children: ReactElement;
}

/** A `screenLayout` with which the navigator responds at once, and the screen's content follows. */
export function renderDeferredScreen({
  children,
}: ScreenLayoutProps): ReactElement {
  return <DeferredMount>{children}</DeferredMount>;
}
