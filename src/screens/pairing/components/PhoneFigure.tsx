import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {radius, spacing} from '../../../theme/metrics';
import {applyOpacity} from '../../../theme/theme';
import {useTheme} from '../../../theme/useTheme';

const WIDTH = 96;
const HEIGHT = 184;
/** From the centre of the illustration, at a level of 0 and of 1. At 1 the top corners touch. */
const OFFSETS = [84, 57];
const TILTS_DEG = [6, -7];

interface PhoneFigureProps {
  side: 'left' | 'right';
  level: SharedValue<number>;
  label: string;
  isConfirmed: boolean;
  /** Draws a phone that has not been detected. */
  isOutline?: boolean;
  children: ReactNode;
}

export function PhoneFigure({
  side,
  level,
  label,
  isConfirmed,
  isOutline,
  children,
}: PhoneFigureProps): ReactElement {
  const {colors} = useTheme();
  const sign = side === 'left' ? -1 : 1;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: sign * interpolate(level.get(), [0, 1], OFFSETS)},
      {rotate: `${sign * interpolate(level.get(), [0, 1], TILTS_DEG)}deg`},
    ],
  }));
  const frameColor = isOutline ? colors.textMuted : colors.text;
  const backgroundColor = applyOpacity(colors.surface, isOutline ? 0.6 : 1);
  return (
    <Animated.View
      style={[
        styles.phone,
        isOutline && styles.outline,
        {backgroundColor, borderColor: frameColor},
        positionStyle,
      ]}>
      <View style={[styles.speaker, {backgroundColor: frameColor}]} />
      {children}
      <AppText
        variant="label"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}>
        {label}
      </AppText>
      {isConfirmed && (
        <View style={styles.checkMark}>
          <Icon name="check-circle" size={26} color={colors.success} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  phone: {
    position: 'absolute',
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: 22,
    borderWidth: 3,
    borderStyle: 'solid',
  },
  outline: {borderWidth: 2, borderStyle: 'dashed'},
  speaker: {
    position: 'absolute',
    top: spacing.sm,
    width: 28,
    height: 7,
    borderRadius: radius.pill,
  },
  label: {maxWidth: '100%'},
  checkMark: {position: 'absolute', bottom: spacing.md},
});
