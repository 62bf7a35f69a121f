import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatClockTime} from '../../../domain/time/timeFormat';
import {
  getElapsedFraction,
  type TimeInterval,
} from '../../../domain/time/units';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {AppText} from '../AppText';

/** Labels closer than this fraction of the axis would touch on a 320 pt screen. */
const MIN_LABEL_DISTANCE = 0.22;
const MAX_FONT_SCALE = 1.15;
const LABEL_WIDTH = 60;

interface OverlapAxisProps {
  range: TimeInterval;
  overlap: TimeInterval;
}

function listInnerTimes({range, overlap}: OverlapAxisProps): number[] {
  const minDistanceMs = (range.end - range.start) * MIN_LABEL_DISTANCE;
  const times: number[] = [];
  for (const timeMs of [overlap.start, overlap.end]) {
    const previousTimeMs = times.at(-1) ?? range.start;
    if (
      Math.min(timeMs - previousTimeMs, range.end - timeMs) >= minDistanceMs
    ) {
      times.push(timeMs);
    }
  }
  return times;
}

export function OverlapAxis({range, overlap}: OverlapAxisProps): ReactElement {
  const {festival} = useFestivalPack();
  return (
    <View style={styles.axis}>
      {[range.start, range.end].map(timeMs => (
        <AppText
          key={timeMs}
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatClockTime(festival, timeMs)}
        </AppText>
      ))}
      {listInnerTimes({range, overlap}).map(timeMs => (
        <AppText
          key={timeMs}
          variant="caption"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.innerLabel,
            {left: `${100 * getElapsedFraction(range, timeMs)}%`},
          ]}>
          {formatClockTime(festival, timeMs)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
  innerLabel: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
});
