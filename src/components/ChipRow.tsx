import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
// On Android, a bottom sheet takes the drag from React Native's own ScrollView.
import {ScrollView} from 'react-native-gesture-handler';

import {spacing} from '../theme/metrics';
import {IncrementalChildren} from './IncrementalChildren';

const CHIPS_PER_FRAME = 16;

interface ChipRowProps {
  /** `scroll` runs from edge to edge and brings its own screen margin. */
  overflow: 'scroll' | 'wrap';
  children: ReactNode;
}

export function ChipRow({overflow, children}: ChipRowProps): ReactElement {
  if (overflow === 'wrap') {
    return (
      <View style={styles.wrappingRow}>
        <IncrementalChildren batchSize={CHIPS_PER_FRAME}>
          {children}
        </IncrementalChildren>
      </View>
    );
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
