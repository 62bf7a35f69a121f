import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {AccuracyCircle} from '../../../services/mapView';
import {useTheme} from '../../../theme/useTheme';

/** The view has one size and is scaled, since a poor fix can be kilometres wide. */
const VIEW_RADIUS = 100;

interface AccuracyDiscProps {
  circle: AccuracyCircle;
}

export function AccuracyDisc({circle}: AccuracyDiscProps): ReactElement {
  const {colors, getTintStyle} = useTheme();
  const transform = [
    {translateX: circle.x},
    {translateY: circle.y},
    {scale: circle.radiusM / VIEW_RADIUS},
  ];
  return (
    <View style={[styles.disc, getTintStyle(colors.accent), {transform}]} />
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    left: -VIEW_RADIUS,
    top: -VIEW_RADIUS,
    width: 2 * VIEW_RADIUS,
    height: 2 * VIEW_RADIUS,
    borderWidth: 1,
    borderRadius: VIEW_RADIUS,
  },
});
