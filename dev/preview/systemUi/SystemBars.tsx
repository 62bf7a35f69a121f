import type {ReactElement} from 'react';

import type {PreviewDevice} from '../device/previewDevice';
import {useObservableValue} from '../useObservableValue';

interface SystemBarsProps {
  device: PreviewDevice;
}

export function SystemBars({device}: SystemBarsProps): ReactElement {
  const isConnected = useObservableValue(device.network);
  const batteryPercent = useObservableValue(device.battery);
  return (
    <div className="system-bars" aria-hidden>
      <div
        className="status-bar"
        data-network={isConnected ? '4G' : 'No service'}
        data-battery={`${batteryPercent}%`}
      />
      <div className="home-indicator" />
    </div>
  );
}
