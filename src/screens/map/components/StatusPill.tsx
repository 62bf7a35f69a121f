import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useSurfaceStyle} from '../../../hooks/useSurfaceStyle';
import {MIN_TARGET_SIZE, radius, spacing} from '../../../theme/metrics';

interface StatusPillProps {
  icon: IconName;
  label: string;
  color: string;
  onPress?(): void;
}

export function StatusPill({
  icon,
  label,
  color,
  onPress,
}: StatusPillProps): ReactElement {
  const surfaceStyle = useSurfaceStyle();
  const content = (
    <>
      <Icon name={icon} size={17} color={color} />
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.pill, styles.button, surfaceStyle]}>
      {content}
    </Touchable>
  ) : (
    <View
      aria-live="polite"
      collapsable={false}
      style={[styles.pill, surfaceStyle]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '90%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  button: {minHeight: MIN_TARGET_SIZE},
  label: {flexShrink: 1},
});
