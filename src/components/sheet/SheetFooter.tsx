import {
  BottomSheetFooter,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';

interface FooterContextValue {
  content: ReactNode;
  onHeightChange?(height: number): void;
}

/** Carries the content, because a new `footerComponent` on each render would remount the footer. */
export const SheetFooterContext = createContext<FooterContextValue>({
  content: null,
});

export function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {content, onHeightChange} = useContext(SheetFooterContext);
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
        style={[
          styles.footer,
          {
            backgroundColor: colors.surface,
            paddingBottom: Math.max(insets.bottom, spacing.lg),
          },
        ]}>
        {content}
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
});
