import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {MIN_TARGET_SIZE, radius, spacing} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** Marks the option with a dot; `accessibilityLabel` must say what it means. */
  dotColor?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  /** No option is selected when it matches none. */
  value: Value | undefined;
  onChange(value: Value): void;
  variant?: 'filled' | 'subtle';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'subtle',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const {colors, isDark} = useTheme();
  const isFilled = variant === 'filled';
  const selectedTextColor = isFilled ? colors.textOnFill : colors.text;
  const selectedStyle = isFilled
    ? {backgroundColor: colors.accent, borderColor: colors.accent}
    : {
        backgroundColor: isDark ? colors.surfaceRaised : colors.background,
        borderColor: colors.border,
      };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.control,
        {backgroundColor: colors.surface, borderColor: colors.border},
        style,
      ]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="label"
                color={isSelected ? selectedTextColor : colors.textMuted}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}>
                {option.label}
              </AppText>
              {option.dotColor ? (
                <View
                  style={[styles.dot, {backgroundColor: option.dotColor}]}
                />
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 3,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dot: {width: 6, height: 6, borderRadius: radius.pill},
});
