import {useEffect} from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Longer than the interval between two scan results, so that their animations join. */
const DURATION_MS = 350;

export function useAnimatedNumber(target: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(
      withTiming(target, {duration: DURATION_MS, easing: Easing.linear}),
    );
  }, [target, value]);
  return value;
}
