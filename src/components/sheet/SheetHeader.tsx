import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme/metrics';
import {AppText} from '../AppText';

interface SheetHeaderProps {
  title: string;
  overline?: string;
  overlineColor?: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SheetHeader({
  title,
  overline,
  overlineColor,
  subtitle,
  leading,
  trailing,
}: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        {overline ? (
          <AppText variant="overline" color={overlineColor}>
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="heading" numberOfLines={4}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, gap: 2},
});
