import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {ILLUSTRATION_SIZE} from '../../../components/bluetooth/IllustrationFrame';
import {useAnimatedNumber} from '../../../components/bluetooth/useAnimatedNumber';

const STROKE_WIDTH = 6;
const RADIUS = (ILLUSTRATION_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface HoldRingProps {
  /** From 0 to 1. */
  progress: number;
  color: string;
}

export function HoldRing({progress, color}: HoldRingProps): ReactElement {
  const animatedProgress = useAnimatedNumber(progress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedProgress.get()),
    // A round cap would draw an empty arc as a dot.
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));
  return (
    <View style={styles.ring}>
      <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE}>
        <AnimatedCircle
          cx={ILLUSTRATION_SIZE / 2}
          cy={ILLUSTRATION_SIZE / 2}
          r={RADIUS}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
