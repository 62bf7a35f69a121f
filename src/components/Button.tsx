import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {useSurfaceStyle} from '../hooks/useSurfaceStyle';
import {MIN_TARGET_SIZE, radius, spacing} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outlined' | 'tinted' | 'text';
  /** `compact` is a 44 pt pill for use inside a row. */
  size?: 'regular' | 'compact';
  /** Defaults to `text` for the outlined variant, and to `accent` otherwise. */
  color?: string;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  color,
  icon,
  accessibilityLabel,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const {colors, getTintStyle} = useTheme();
  const surfaceStyle = useSurfaceStyle();
  const baseColor =
    color ?? (variant === 'outlined' ? colors.text : colors.accent);
  const contentColor = variant === 'filled' ? colors.textOnFill : baseColor;
  const variantStyles = {
    filled: {backgroundColor: baseColor, borderColor: baseColor},
    outlined: surfaceStyle,
    tinted: getTintStyle(baseColor),
    text: styles.text,
  };
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], variantStyles[variant], style]}>
      {isBusy && (
        <ActivityIndicator aria-hidden size="small" color={contentColor} />
      )}
      {icon && !isBusy && (
        <Icon
          name={icon}
          size={size === 'compact' ? 18 : 20}
          color={contentColor}
        />
      )}
      <AppText
        variant={size === 'compact' ? 'label' : 'rowTitle'}
        color={contentColor}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    minWidth: MIN_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  regular: {
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  compact: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  text: {borderWidth: 0, paddingHorizontal: spacing.xs},
  label: {flexShrink: 1},
});
