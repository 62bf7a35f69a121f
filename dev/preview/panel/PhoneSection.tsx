import type {ReactElement} from 'react';

import type {ConnectionState} from '../device/connection';
import type {PreviewDevice} from '../device/previewDevice';
import {useObservableValue} from '../useObservableValue';
import {ChoiceRow, type Choice} from './ChoiceRow';

const CONNECTION_CHOICES: Choice<ConnectionState>[] = [
  {value: 'online', label: 'Online'},
  {value: 'offline', label: 'Offline'},
  {value: 'hanging', label: 'Hanging'},
];
const FOREGROUND_CHOICES: Choice<boolean>[] = [
  {value: true, label: 'Foreground'},
  {value: false, label: 'Background'},
];

interface PhoneSectionProps {
  device: PreviewDevice;
}

export function PhoneSection({device}: PhoneSectionProps): ReactElement {
  const batteryPercent = useObservableValue(device.battery);

  function openLink(form: FormData): void {
    device.foreground.setValue(true);
    device.links.receiveUrl(String(form.get('url')));
  }

  return (
    <section>
      <h2>Phone</h2>
      <ChoiceRow
        label="Connection"
        choices={CONNECTION_CHOICES}
        selection={device.connectionState}
      />
      <ChoiceRow
        label="App"
        choices={FOREGROUND_CHOICES}
        selection={device.foreground}
      />
      <label className="panel-row">
        <span>Battery</span>
        <input
          type="range"
          min={1}
          max={100}
          value={batteryPercent ?? 100}
          onChange={event =>
            device.battery.setValue(event.target.valueAsNumber)
          }
        />
        <output>{batteryPercent}%</output>
      </label>
      <form className="panel-row" action={openLink}>
        <span>Link</span>
        <input
          type="url"
          name="url"
          aria-label="Link"
          placeholder="pennant://"
          required
        />
        <button>Open</button>
      </form>
    </section>
  );
}
