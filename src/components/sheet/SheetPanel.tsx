import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {spacing} from '../../theme/metrics';
import {SheetBackdrop} from './SheetBackdrop';
import {SheetBackground} from './SheetBackground';
import {SheetFooter, SheetFooterContext} from './SheetFooter';
import {HANDLE_HEIGHT, SheetHandle} from './SheetHandle';

const ANIMATION_CONFIG = {duration: 220};
const NON_MODAL_HEIGHT_FRACTION = 0.7;

export interface SheetPanelProps {
  /** The user dismissed the sheet; the parent must stop rendering it. */
  onClose(): void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** False leaves the screen behind undimmed and usable, as on the map. */
  isModal?: boolean;
  onHeightChange?(height: number): void;
}

export function SheetPanel({
  onClose,
  children,
  footer,
  isModal,
  onHeightChange,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  const topInset = insets.top + spacing.xl;
  const maxHeight =
    (frame.height - topInset) * (isModal ? 1 : NON_MODAL_HEIGHT_FRACTION);
  const bottomHeight = footer
    ? footerHeight
    : Math.max(insets.bottom, spacing.lg);
  const isMeasured = contentHeight > 0 && bottomHeight > 0;
  const height = Math.min(
    maxHeight,
    HANDLE_HEIGHT + contentHeight + bottomHeight,
  );

  // The library's onChange reports a new snap index only, not a new height at the same index.
  useEffect(() => {
    if (isMeasured) {
      onHeightChange?.(height);
    }
  }, [isMeasured, height, onHeightChange]);

  return (
    <SheetFooterContext
      value={{content: footer, onHeightChange: setFooterHeight}}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={topInset}
        maxDynamicContentSize={maxHeight}
        backdropComponent={isModal ? SheetBackdrop : undefined}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        footerComponent={footer ? SheetFooter : undefined}
        onClose={onClose}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
          <View
            style={styles.content}
            onLayout={event =>
              setContentHeight(event.nativeEvent.layout.height)
            }>
            {children}
          </View>
          <View style={{height: bottomHeight}} />
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetFooterContext>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.screen},
});
