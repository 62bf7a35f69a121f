import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../AppText';

const GAP = 11;

interface DetailPairProps {
  first: string;
  second: string;
}

/** "Meridian · 20:00–21:00". When that does not fit, `second` wraps whole and its dot is clipped. */
export function DetailPair({first, second}: DetailPairProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="caption">{first}</AppText>
      <View style={styles.second}>
        <AppText variant="caption" isCentered style={styles.dot}>
          ·
        </AppText>
        <AppText variant="caption">{second}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GAP,
    overflow: 'hidden',
  },
  second: {flexShrink: 1},
  dot: {position: 'absolute', left: -GAP, width: GAP},
});
