import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons that share a row, and wrap when their labels do not fit. */
export function ButtonRow({children}: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, maxWidth: '100%'},
});
