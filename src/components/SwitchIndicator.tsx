import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {radius} from '../theme/metrics';
import {lightPalette} from '../theme/palette';
import {applyOpacity} from '../theme/theme';
import {useTheme} from '../theme/useTheme';

const THUMB_TRAVEL = 20;

interface SwitchIndicatorProps {
  isOn: boolean;
}

export function SwitchIndicator({isOn}: SwitchIndicatorProps): ReactElement {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 140})},
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn
            ? colors.success
            : applyOpacity(colors.textMuted, 0.4),
        },
      ]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {width: 50, height: 30, padding: 3, borderRadius: radius.pill},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: lightPalette.surface,
  },
});
