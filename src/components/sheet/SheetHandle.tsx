import {useBottomSheet} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {Touchable} from '../Touchable';

export const HANDLE_HEIGHT = 26;

export function SheetHandle(): ReactElement {
  const {colors} = useTheme();
  const sheet = useBottomSheet();
  return (
    <Touchable
      aria-label="Close"
      hitSlop={10}
      onPress={() => sheet.close()}
      style={styles.handle}>
      <View style={[styles.bar, {backgroundColor: colors.textMuted}]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 96,
    height: HANDLE_HEIGHT,
  },
  bar: {width: 40, height: 4, borderRadius: radius.pill, opacity: 0.5},
});
