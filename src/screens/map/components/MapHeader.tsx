import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Gradient} from '../../../components/Gradient';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {ConnectionPill} from './ConnectionPill';
import {LocationPill} from './LocationPill';
import {MapChips} from './MapChips';

interface MapHeaderProps {
  hasChips: boolean;
}

export function MapHeader({hasChips}: MapHeaderProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: insets.top + spacing.sm}]}>
      <View style={[styles.statusBarScrim, {height: 2 * insets.top}]}>
        <Gradient
          direction="vertical"
          from={colors.background}
          to={colors.background}
          fromOpacity={1}
          toOpacity={0}
        />
      </View>
      {hasChips && <MapChips />}
      <ConnectionPill />
      <LocationPill />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, pointerEvents: 'box-none'},
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
