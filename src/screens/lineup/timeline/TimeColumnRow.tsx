import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {formatClockTime} from '../../../../domain/time/timeFormat';
import {AppText} from '../../../components/AppText';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {spacing} from '../../../theme/metrics';

const COLUMN_WIDTH = 52;
const MAX_FONT_SCALE = 1.4;

interface TimeColumnRowProps {
  start?: number;
  end?: number;
  children: ReactNode;
}

/** Indents `children` by the timeline's column of times. */
export function TimeColumnRow({
  start,
  end,
  children,
}: TimeColumnRowProps): ReactElement {
  const {festival} = useFestivalPack();
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={{width: COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE)}}>
        {start !== undefined && (
          <AppText
            variant="label"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.start}>
            {formatClockTime(festival, start)}
          </AppText>
        )}
        {end !== undefined && (
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatClockTime(festival, end)}
          </AppText>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  start: {marginTop: spacing.md},
  content: {flex: 1},
});
