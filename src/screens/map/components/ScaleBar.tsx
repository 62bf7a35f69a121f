import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatDistance} from '../../../../domain/geo/walking';
import {getScaleBar} from '../../../../domain/map/scaleBar';
import {AppText} from '../../../components/AppText';
import {radius, spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

interface ScaleBarProps {
  scale: number;
}

export function ScaleBar({scale}: ScaleBarProps): ReactElement {
  const {colors} = useTheme();
  const {distanceM, width} = getScaleBar(scale);
  return (
    <View
      aria-hidden
      style={[styles.container, {backgroundColor: colors.surface}]}>
      <AppText variant="tag">{formatDistance(distanceM)}</AppText>
      <View style={[styles.bar, {width, borderColor: colors.textMuted}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: 6,
    borderRadius: radius.tag,
    pointerEvents: 'none',
  },
  bar: {height: 5, borderWidth: 1.5, borderTopWidth: 0},
});
