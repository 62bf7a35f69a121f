import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {spacing} from '../theme/metrics';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  color?: string;
}

export function IconCaption({
  icon,
  text,
  color,
}: IconCaptionProps): ReactElement {
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  text: {flexShrink: 1},
});
