import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatClockTime} from '../../../../domain/time/timeFormat';
import {AppText} from '../../../components/AppText';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {radius} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {AXIS_LABEL_HEIGHT, MAX_GRID_SCALE} from './gridMetrics';

const PILL_MARGIN = 5;

interface NowLineProps {
  nowMs: number;
  y: number;
  axisWidth: number;
}

export function NowLine({nowMs, y, axisWidth}: NowLineProps): ReactElement {
  const {colors} = useTheme();
  const {festival} = useFestivalPack();
  const clockTime = formatClockTime(festival, nowMs);
  const fill = {backgroundColor: colors.success};
  return (
    <View style={[styles.row, {top: y}]}>
      <View
        accessible
        role="img"
        aria-label={`Now, ${clockTime}`}
        style={[styles.pill, fill, {width: axisWidth - 2 * PILL_MARGIN}]}>
        <AppText
          variant="tag"
          color={colors.textOnFill}
          maxFontSizeMultiplier={MAX_GRID_SCALE}>
          {clockTime}
        </AppText>
      </View>
      <View style={[styles.line, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: PILL_MARGIN,
    right: 0,
    height: AXIS_LABEL_HEIGHT,
    marginTop: -AXIS_LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {alignItems: 'center', paddingVertical: 3, borderRadius: radius.pill},
  line: {flex: 1, height: 2},
});
