import {PortalProvider} from '@gorhom/portal';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useState,
} from 'react';

import {useAppSelector} from '../hooks/store';
import {FestivalPackContext} from '../hooks/useFestivalPack';
import {selectPack} from '../state/festival/selectors';
import {SetOpenSheetCountContext} from './sheet/openSheetCount';
import {ToastHost} from './ToastHost';

interface OverlayHostProps {
  children: ReactNode;
}

/** Draws sheets and the toast above `children`. Screens and sheets share its festival context. */
export function OverlayHost({children}: OverlayHostProps): ReactElement {
  // Deferred, because a lineup update renders every screen. Another festival mounts a new host.
  const pack = useDeferredValue(useAppSelector(selectPack));
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <FestivalPackContext value={pack}>
      <SetOpenSheetCountContext value={setOpenSheetCount}>
        <PortalProvider>{children}</PortalProvider>
      </SetOpenSheetCountContext>
      <ToastHost isSheetOpen={openSheetCount > 0} />
    </FestivalPackContext>
  );
}
