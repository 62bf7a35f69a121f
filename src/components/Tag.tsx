import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, spacing} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface TagProps {
  label: string;
  color: string;
  icon?: IconName;
}

export function Tag({label, color, icon}: TagProps): ReactElement {
  const {getTintStyle} = useTheme();
  return (
    <View style={[styles.tag, getTintStyle(color)]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText
        variant="tag"
        color={color}
        numberOfLines={2}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
