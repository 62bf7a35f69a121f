import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useSurfaceStyle} from '../hooks/useSurfaceStyle';
import {MIN_TARGET_SIZE, radius} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  /** The colour when selected; defaults to `accent`. */
  color?: string;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  color,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const {colors, getTintStyle} = useTheme();
  const surfaceStyle = useSurfaceStyle();
  const contentColor = isSelected ? (color ?? colors.accent) : colors.textMuted;
  const shownIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected ? getTintStyle(contentColor) : surfaceStyle,
      ]}>
      {shownIcon && <Icon name={shownIcon} size={17} color={contentColor} />}
      <AppText
        variant="label"
        color={contentColor}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
