import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';

import {useTheme} from '../../theme/useTheme';

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const {colors} = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, {backgroundColor: colors.backdrop}]}
    />
  );
}
