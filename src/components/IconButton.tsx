import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {MIN_TARGET_SIZE, radius} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'raised' | 'tinted' | 'plain';
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const {colors, getTintStyle} = useTheme();
  const iconColor = color ?? colors.text;
  const variantStyles = {
    outlined: {backgroundColor: colors.surface, borderColor: colors.border},
    raised: {backgroundColor: colors.surfaceRaised, borderColor: colors.border},
    tinted: getTintStyle(iconColor),
    plain: styles.plain,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variantStyles[variant]]}>
      <Icon name={icon} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  plain: {borderWidth: 0},
});
