import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {OWN_DOT_SIZE} from '../../../../domain/map/markers/markerGeometry';
import {getMapPalette} from '../../../theme/mapPalette';
import {radius} from '../../../theme/metrics';
import {applyOpacity} from '../../../theme/theme';
import {useTheme} from '../../../theme/useTheme';

const HALO_WIDTH = 6;

export function OwnPositionDot(): ReactElement {
  const theme = useTheme();
  const {accent} = theme.colors;
  return (
    <View style={[styles.halo, {backgroundColor: applyOpacity(accent, 0.25)}]}>
      <View
        style={[
          styles.dot,
          {
            backgroundColor: accent,
            borderColor: getMapPalette(theme).ownDotOutline,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {margin: -HALO_WIDTH, padding: HALO_WIDTH, borderRadius: radius.pill},
  dot: {
    width: OWN_DOT_SIZE,
    height: OWN_DOT_SIZE,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
});
