import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {AppText} from '../../../components/AppText';
import {radius, spacing} from '../../../theme/metrics';
import {SIGNAL_COLOR_LEVELS, SIGNAL_COLORS} from '../../../theme/signalPalette';
import {useTheme} from '../../../theme/useTheme';
import type {MeterAnimation} from '../useMeterAnimation';

const TRACK_HEIGHT = 12;
const THUMB_SIZE = 26;

interface MeterScaleProps {
  level: number | null;
  animation: MeterAnimation;
}

export function MeterScale({level, animation}: MeterScaleProps): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  const {level: animatedLevel, signalOpacity} = animation;
  // A percentage translation refers to the view's own width, which here is the thumb's range.
  const thumbRangeStyle = useAnimatedStyle(() => ({
    opacity: signalOpacity.get(),
    transform: [{translateX: `${animatedLevel.get() * 100}%`}],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Signal strength, from cold to hot"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((level ?? 0) * 100)}
      style={styles.scale}>
      <View style={styles.track}>
        <Svg width="100%" height={TRACK_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              {SIGNAL_COLORS.map((color, index) => (
                <Stop
                  key={color}
                  offset={SIGNAL_COLOR_LEVELS[index]}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect
            width="100%"
            height={TRACK_HEIGHT}
            rx={TRACK_HEIGHT / 2}
            fill={`url(#${gradientId})`}
          />
        </Svg>
        <Animated.View style={[styles.thumbRange, thumbRangeStyle]}>
          <View
            style={[
              styles.thumb,
              {backgroundColor: colors.text, borderColor: colors.background},
            ]}
          />
        </Animated.View>
      </View>
      <View style={styles.labels}>
        <AppText variant="overline">Cold</AppText>
        <AppText variant="overline">Hot</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {gap: spacing.xs},
  track: {height: THUMB_SIZE, justifyContent: 'center', overflow: 'hidden'},
  thumbRange: {position: 'absolute', top: 0, left: 0, right: THUMB_SIZE},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
  },
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
});
