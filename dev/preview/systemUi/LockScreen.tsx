import type {ReactElement} from 'react';

import type {PreviewDevice} from '../device/previewDevice';
import {useObservableValue} from '../useObservableValue';

interface LockScreenProps {
  device: PreviewDevice;
}

export function LockScreen({device}: LockScreenProps): ReactElement | null {
  const isForeground = useObservableValue(device.foreground);
  if (isForeground) {
    return null;
  }
  return (
    <button
      className="lock-screen"
      onClick={() => device.foreground.setValue(true)}>
      Pennant is in the background. Tap to return.
    </button>
  );
}
