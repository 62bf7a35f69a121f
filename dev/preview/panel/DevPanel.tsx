import {useSyncExternalStore, type ReactElement} from 'react';

import type {Preview} from '../preview';
import {useObservableValue} from '../useObservableValue';
import {PermissionsSection} from './PermissionsSection';
import {PhoneSection} from './PhoneSection';
import {PositionSection} from './PositionSection';
import {RadioSection} from './RadioSection';
import {SimulatedUsersSection} from './SimulatedUsersSection';

interface DevPanelProps {
  preview: Preview;
}

function openNewDevice(): void {
  const url = new URL(location.href);
  url.searchParams.set('device', crypto.randomUUID().slice(0, 4));
  window.open(url, '_blank', 'noopener');
}

export function DevPanel({preview}: DevPanelProps): ReactElement {
  const {device, deviceName, resetDevice} = preview;
  const pack = useSyncExternalStore(preview.store.subscribe, preview.getPack);
  const userCodes = useObservableValue(preview.simulatedUserCodes);
  return (
    <aside className="panel" aria-label="Dev panel">
      <h1>Dev panel</h1>
      <p>Device “{deviceName}”</p>
      <div className="panel-row">
        <button onClick={() => location.reload()}>Relaunch</button>
        <button onClick={openNewDevice}>New device</button>
        <button className="is-destructive" onClick={resetDevice}>
          Reset device
        </button>
      </div>
      <PhoneSection device={device} />
      {pack && <PositionSection device={device} pack={pack} />}
      <PermissionsSection device={device} />
      <RadioSection device={device} />
      <SimulatedUsersSection userCodes={userCodes} />
    </aside>
  );
}
