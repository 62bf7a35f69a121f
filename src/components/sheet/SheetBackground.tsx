import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        {backgroundColor: colors.surface, borderColor: colors.border},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
