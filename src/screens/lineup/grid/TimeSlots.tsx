import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  getTimeY,
  listAxisTimes,
  SLOT_MS,
  type TimeAxis,
} from '../../../../domain/grid/gridLayout';
import {formatClockTime} from '../../../../domain/time/timeFormat';
import {HOUR_MS} from '../../../../domain/time/units';
import {AppText} from '../../../components/AppText';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {useTheme} from '../../../theme/useTheme';
import {AXIS_LABEL_HEIGHT, MAX_GRID_SCALE} from './gridMetrics';

interface TimeSlotsProps {
  axis: TimeAxis;
  axisWidth: number;
  /** An hour's label is left out where the now-line's label would cover it. */
  nowMs: number | null;
}

/** A line for every 15 minutes and a label for every hour. Cells speak their own times. */
export function TimeSlots({
  axis,
  axisWidth,
  nowMs,
}: TimeSlotsProps): ReactElement {
  const {colors} = useTheme();
  const {festival} = useFestivalPack();
  const hourTimes = listAxisTimes(axis, HOUR_MS);
  const labelTimes = hourTimes.filter(
    timeMs => nowMs === null || Math.abs(timeMs - nowMs) > SLOT_MS / 2,
  );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {listAxisTimes(axis, SLOT_MS).map(timeMs => (
        <View
          key={timeMs}
          style={[
            styles.line,
            !hourTimes.includes(timeMs) && styles.quarterLine,
            {
              top: getTimeY(axis, timeMs),
              left: axisWidth,
              backgroundColor: colors.track,
            },
          ]}
        />
      ))}
      {labelTimes.map(timeMs => (
        <View
          key={timeMs}
          style={[
            styles.label,
            {top: getTimeY(axis, timeMs), width: axisWidth},
          ]}>
          <AppText variant="caption" maxFontSizeMultiplier={MAX_GRID_SCALE}>
            {formatClockTime(festival, timeMs)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {position: 'absolute', right: 0, height: 1},
  quarterLine: {opacity: 0.35},
  label: {
    position: 'absolute',
    height: AXIS_LABEL_HEIGHT,
    marginTop: -AXIS_LABEL_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
