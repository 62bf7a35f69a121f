import type {ReactElement} from 'react';

import type {BluetoothState} from '../../../src/services/deviceServices';
import type {PreviewDevice} from '../device/previewDevice';
import {RADIO_RANGE_M} from '../device/radio';
import {useObservableValue} from '../useObservableValue';
import {ChoiceRow, type Choice} from './ChoiceRow';

const STATE_CHOICES: Choice<BluetoothState>[] = [
  {value: 'on', label: 'On'},
  {value: 'off', label: 'Off'},
  {value: 'unsupported', label: 'Unsupported'},
];
const MIN_DISTANCE_M = 0.1;

interface RadioSectionProps {
  device: PreviewDevice;
}

export function RadioSection({
  device: {bluetooth, radio},
}: RadioSectionProps): ReactElement {
  const distanceM = useObservableValue(radio.distanceM);
  return (
    <section>
      <h2>Bluetooth</h2>
      <ChoiceRow
        label="Radio"
        choices={STATE_CHOICES}
        selection={bluetooth.state}
      />
      <label className="panel-row">
        <span>Distance</span>
        <input
          type="range"
          min={Math.log10(MIN_DISTANCE_M)}
          max={Math.log10(2 * RADIO_RANGE_M)}
          step={0.05}
          value={Math.log10(distanceM)}
          onChange={event =>
            radio.setDistance(10 ** event.target.valueAsNumber)
          }
        />
        <output>
          {distanceM > RADIO_RANGE_M ? 'Too far' : `${distanceM.toFixed(1)} m`}
        </output>
      </label>
    </section>
  );
}
