import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';

interface ChipRowProps {
  /** `scroll` runs from edge to edge and brings its own screen margin. */
  overflow: 'scroll' | 'wrap';
  children: ReactNode;
}

export function ChipRow({overflow, children}: ChipRowProps): ReactElement {
  if (overflow === 'wrap') {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  scrollView: {flexGrow: 0, flexShrink: 0},
  scrollingRow: {gap: spacing.sm, paddingHorizontal: spacing.screen},
});
