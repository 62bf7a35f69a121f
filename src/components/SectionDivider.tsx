import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Divider} from './Divider';

interface SectionDividerProps {
  label: string;
  color?: string;
}

/** An overline heading between two hairlines. */
export function SectionDivider({
  label,
  color,
}: SectionDividerProps): ReactElement {
  return (
    <View style={styles.row}>
      <Divider style={styles.line} />
      <AppText role="heading" variant="overline" color={color}>
        {label}
      </AppText>
      <Divider style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  line: {flex: 1},
});
