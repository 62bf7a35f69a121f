import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface GradientProps {
  from: string;
  to: string;
  direction: 'vertical' | 'diagonal';
  fromOpacity?: number;
  toOpacity?: number;
}

/** Fills its parent. */
export function Gradient({
  from,
  to,
  direction,
  fromOpacity = 1,
  toOpacity = 1,
}: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2={direction === 'diagonal' ? '1' : '0'}
            y2="1">
            <Stop offset="0" stopColor={from} stopOpacity={fromOpacity} />
            <Stop offset="1" stopColor={to} stopOpacity={toOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
});
