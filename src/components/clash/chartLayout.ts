import type {ViewStyle} from 'react-native';

import {
  getElapsedFraction,
  type TimeInterval,
} from '../../../domain/time/units';

/** The horizontal position of `interval` in a chart that spans `range`. */
export function getIntervalStyle(
  range: TimeInterval,
  interval: TimeInterval,
): Pick<ViewStyle, 'left' | 'width'> {
  const startPercent = 100 * getElapsedFraction(range, interval.start);
  const endPercent = 100 * getElapsedFraction(range, interval.end);
  return {left: `${startPercent}%`, width: `${endPercent - startPercent}%`};
}
