import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {useTheme} from '../../../theme/useTheme';
import type {BadgeViewModel} from '../useBadge';
import {Medal} from './Medal';

const PARTICLE_COUNT = 20;

const PARTICLE_TRANSFORMS = Array.from(
  {length: PARTICLE_COUNT},
  (_item, index) => [
    {rotate: `${(index * 360) / PARTICLE_COUNT}deg`},
    {translateY: index % 2 === 0 ? 76 : 94},
    {rotate: `${index * 35}deg`},
  ],
);

interface AnimatedMedalProps {
  badge: BadgeViewModel;
}

/** A medal that scales in once, inside a ring of confetti. */
export function AnimatedMedal({badge}: AnimatedMedalProps): ReactElement {
  const {getCategoricalColor} = useTheme();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: progress.get()},
      {rotate: `${(progress.get() - 1) * 90}deg`},
    ],
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, {duration: 800, easing: Easing.out(Easing.back(1.2))}),
    );
  }, [progress]);

  return (
    <Animated.View style={[styles.container, animatedStyle]}>
      {PARTICLE_TRANSFORMS.map((transform, index) => (
        <View
          key={index}
          style={[
            styles.particle,
            {transform, backgroundColor: getCategoricalColor(index)},
          ]}
        />
      ))}
      <Medal badge={badge} size={112} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: 220,
    height: 220,
    alignItems: 'center',
    justifyContent: 'center',
  },
  particle: {position: 'absolute', width: 6, height: 12, borderRadius: 2},
});
