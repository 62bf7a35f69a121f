import type {ReactElement} from 'react';

import {describeBatteryMode} from '../../../../domain/location/batteryModeText';
import {SAVER_BATTERY_PERCENT} from '../../../../domain/location/locationPolicy';
import type {BatteryMode} from '../../../../domain/location/schemas';
import {Card} from '../../../components/Card';
import type {SegmentOption} from '../../../components/SegmentedControl';
import {useAppSelector} from '../../../hooks/store';
import {selectBatteryPercent} from '../../../state/device/slice';
import {useSetting} from '../useSetting';
import {ChoiceRow} from './ChoiceRow';

const MODE_OPTIONS: SegmentOption<BatteryMode>[] = [
  {value: 'auto', label: 'Auto'},
  {value: 'normal', label: 'Normal'},
  {value: 'saver', label: 'Saver'},
];

export function BatteryModeCard(): ReactElement {
  const [batteryMode, setBatteryMode] = useSetting('batteryMode');
  const batteryPercent = useAppSelector(selectBatteryPercent);
  const isLow =
    batteryPercent !== null && batteryPercent <= SAVER_BATTERY_PERCENT;
  return (
    <Card>
      <ChoiceRow
        icon={isLow ? 'battery-30' : 'battery-80'}
        title="Battery mode"
        subtitle={describeBatteryMode(batteryMode, batteryPercent)}
        options={MODE_OPTIONS}
        value={batteryMode}
        onChange={setBatteryMode}
      />
    </Card>
  );
}
