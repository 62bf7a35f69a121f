import {
  type DerivedValue,
  interpolateColor,
  type SharedValue,
  useDerivedValue,
} from 'react-native-reanimated';

import {useAnimatedNumber} from '../../components/bluetooth/useAnimatedNumber';
import {SIGNAL_COLOR_LEVELS, SIGNAL_COLORS} from '../../theme/signalPalette';

export interface MeterAnimation {
  level: SharedValue<number>;
  color: DerivedValue<string>;
  /** 1 with a signal and 0 without. */
  signalOpacity: SharedValue<number>;
}

export function useMeterAnimation(targetLevel: number | null): MeterAnimation {
  const level = useAnimatedNumber(targetLevel ?? 0);
  const signalOpacity = useAnimatedNumber(targetLevel === null ? 0 : 1);
  const color = useDerivedValue(() =>
    interpolateColor(level.get(), SIGNAL_COLOR_LEVELS, SIGNAL_COLORS),
  );
  return {level, color, signalOpacity};
}
