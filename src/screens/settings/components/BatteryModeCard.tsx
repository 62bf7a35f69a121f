import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {describeBatteryMode} from '../../../../domain/location/batteryModeText';
import {SAVER_BATTERY_PERCENT} from '../../../../domain/location/locationPolicy';
import type {BatteryMode} from '../../../../domain/location/schemas';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../../components/SegmentedControl';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectBatteryPercent} from '../../../state/device/slice';
import {selectSettings, settingsChanged} from '../../../state/settings/slice';
import {spacing} from '../../../theme/metrics';

const MODE_OPTIONS: SegmentOption<BatteryMode>[] = [
  {value: 'auto', label: 'Auto'},
  {value: 'normal', label: 'Normal'},
  {value: 'saver', label: 'Saver'},
];

export function BatteryModeCard(): ReactElement {
  const dispatch = useAppDispatch();
  const {batteryMode} = useAppSelector(selectSettings);
  const batteryPercent = useAppSelector(selectBatteryPercent);
  const isLow =
    batteryPercent !== null && batteryPercent <= SAVER_BATTERY_PERCENT;
  return (
    <Card>
      <ListRow
        icon={isLow ? 'battery-30' : 'battery-80'}
        title="Battery mode"
        subtitle={describeBatteryMode(batteryMode, batteryPercent)}
      />
      <SegmentedControl
        label="Battery mode"
        variant="filled"
        options={MODE_OPTIONS}
        value={batteryMode}
        onChange={mode => dispatch(settingsChanged({batteryMode: mode}))}
        style={styles.control}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  control: {marginHorizontal: 14, marginBottom: spacing.md},
});
