import type {ReactElement} from 'react';
import {createPortal} from 'react-dom';

import {DevPanel} from './panel/DevPanel';
import {PanelDrawer} from './panel/PanelDrawer';
import type {Preview} from './preview';
import {Banners} from './systemUi/Banners';
import {LockScreen} from './systemUi/LockScreen';
import {SystemBars} from './systemUi/SystemBars';

interface PreviewControlsProps {
  preview: Preview;
  /** The element beside the phone frame; null in a phone-sized window. */
  panelElement: Element | null;
}

export function PreviewControls({
  preview,
  panelElement,
}: PreviewControlsProps): ReactElement {
  const panel = <DevPanel preview={preview} />;
  return (
    <>
      <LockScreen device={preview.device} />
      <SystemBars device={preview.device} />
      <Banners device={preview.device} />
      {panelElement ? (
        createPortal(panel, panelElement)
      ) : (
        <PanelDrawer>{panel}</PanelDrawer>
      )}
    </>
  );
}
