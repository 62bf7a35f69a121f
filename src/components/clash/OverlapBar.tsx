import type {ReactElement} from 'react';
import {StyleSheet, type TextStyle, View} from 'react-native';

import type {LineupEntry} from '../../../domain/festival/lineupEntry';
import type {TimeInterval} from '../../../domain/time/units';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {getIntervalStyle} from './chartLayout';

/** A bar narrower than this fraction of the chart has its label beside it. */
const MIN_LABELLED_WIDTH = 0.4;

interface OverlapBarProps {
  entry: LineupEntry;
  range: TimeInterval;
  filledIntervals: readonly TimeInterval[];
}

function getLabelStyle(range: TimeInterval, set: TimeInterval): TextStyle {
  if (set.end - set.start >= (range.end - range.start) * MIN_LABELLED_WIDTH) {
    return getIntervalStyle(range, set);
  }
  if (range.end - set.end >= set.start - range.start) {
    return getIntervalStyle(range, {start: set.end, end: range.end});
  }
  return {
    ...getIntervalStyle(range, {start: range.start, end: set.start}),
    textAlign: 'right',
  };
}

export function OverlapBar({
  entry: {set, artist, stageRank},
  range,
  filledIntervals,
}: OverlapBarProps): ReactElement {
  const {getCategoricalColor, getTintStyle} = useTheme();
  const color = getCategoricalColor(stageRank);
  const {backgroundColor, borderColor} = getTintStyle(color);
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.bar,
          filledIntervals.length === 0 && styles.skipped,
          getIntervalStyle(range, set),
          {borderColor},
        ]}>
        {filledIntervals.map(interval => (
          <View
            key={interval.start}
            style={[
              styles.fill,
              getIntervalStyle(set, interval),
              {backgroundColor, borderColor: color},
            ]}
          />
        ))}
      </View>
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={[styles.label, getLabelStyle(range, set)]}>
        {artist.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center', minHeight: 32},
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.tag,
    borderWidth: 1,
    overflow: 'hidden',
  },
  skipped: {borderStyle: 'dashed'},
  fill: {position: 'absolute', top: 0, bottom: 0, borderBottomWidth: 3},
  label: {fontSize: 13, paddingHorizontal: spacing.sm, paddingBottom: 2},
});
