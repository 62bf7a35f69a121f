import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ChipRow} from '../../../components/ChipRow';
import {spacing} from '../../../theme/metrics';

interface SheetChipRowProps {
  overflow: 'scroll' | 'wrap';
  children: ReactNode;
}

/** Cancels the sheet's padding, so that a scrolling row reaches the screen's edges. */
export function SheetChipRow({
  overflow,
  children,
}: SheetChipRowProps): ReactElement {
  return (
    <View style={overflow === 'scroll' && styles.fullWidth}>
      <ChipRow overflow={overflow}>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: {marginHorizontal: -spacing.screen},
});
