import type {ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme/metrics';

/** For the scroll view or list that is a screen's body. `gap` separates its children. */
export function useScreenScrollProps(gap: number): ScrollViewProps {
  const insets = useSafeAreaInsets();
  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      gap,
      paddingHorizontal: spacing.screen,
      paddingBottom: Math.max(insets.bottom, spacing.xl),
    },
  };
}
