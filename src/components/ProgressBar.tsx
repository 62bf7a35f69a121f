import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {radius} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color: string;
  /** Omit it when nearby text states the same value; the bar is then hidden from screen readers. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  color,
  label,
  style,
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.track}, style]}>
      <View
        style={[styles.bar, {width: `${percent}%`, backgroundColor: color}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 4, borderRadius: radius.pill},
});
