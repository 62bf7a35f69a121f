import {type ReactElement, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type DerivedValue,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {getCircleStyle} from './circleStyle';
import {ILLUSTRATION_SIZE} from './IllustrationFrame';

const RINGS = [
  {diameter: ILLUSTRATION_SIZE, opacity: 0.08},
  {diameter: 270, opacity: 0.16},
  {diameter: 200, opacity: 0.28},
];
const RIPPLE_DURATION_MS = 2000;

interface SignalRingsProps {
  color: DerivedValue<string>;
  /** Adds a repeating ripple. */
  isActive: boolean;
}

export function SignalRings({color, isActive}: SignalRingsProps): ReactElement {
  const rippleProgress = useSharedValue(1);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const ripple = withTiming(1, {
      duration: RIPPLE_DURATION_MS,
      easing: Easing.out(Easing.quad),
    });
    rippleProgress.set(0);
    rippleProgress.set(withRepeat(ripple, -1));
    return () => rippleProgress.set(1);
  }, [isActive, rippleProgress]);

  const fillStyle = useAnimatedStyle(() => ({backgroundColor: color.get()}));
  const outlineStyle = useAnimatedStyle(() => ({borderColor: color.get()}));
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(rippleProgress.get(), [0, 0.15, 1], [0, 0.3, 0]),
    transform: [{scale: interpolate(rippleProgress.get(), [0, 1], [0.3, 1])}],
  }));

  return (
    <>
      {RINGS.map(({diameter, opacity}) => (
        <Animated.View
          key={diameter}
          style={[getCircleStyle(diameter), {opacity}, fillStyle]}
        />
      ))}
      {RINGS.map(({diameter}) => (
        <Animated.View
          key={diameter}
          style={[getCircleStyle(diameter), styles.outline, outlineStyle]}
        />
      ))}
      <Animated.View style={[styles.ripple, fillStyle, rippleStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  outline: {borderWidth: 1, opacity: 0.4},
  ripple: getCircleStyle(ILLUSTRATION_SIZE),
});
