import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {useBackButton} from '../../hooks/useBackButton';
import {IsInSheetContext} from '../../hooks/useSurfaceStyle';
import {spacing} from '../../theme/metrics';
import {SheetBackdrop} from './SheetBackdrop';
import {SheetBackground} from './SheetBackground';
import {SheetFooter, SheetFooterContext} from './SheetFooter';
import {SheetHandle} from './SheetHandle';

const ANIMATION_CONFIG = {duration: 220};

interface SheetProps {
  /** Names the dialog for screen readers. */
  label: string;
  /** The user dismissed the sheet; the parent must stop rendering it. */
  onClose(): void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** False leaves the screen behind undimmed and usable, as on the map. */
  isModal?: boolean;
  onHeightChange?(height: number): void;
}

/** A bottom sheet as tall as its content, above the tab bar. It is open while it is rendered. */
export function Sheet({
  label,
  onClose,
  children,
  footer,
  isModal = true,
  onHeightChange,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isScreenFocused = useIsFocused();
  useBackButton(isScreenFocused, onClose);

  if (!isScreenFocused) {
    return null;
  }
  const topInset = insets.top + spacing.xl;
  const availableHeight = frame.height - topInset;
  const bottomPadding = footer ? 0 : Math.max(insets.bottom, spacing.lg);
  return (
    <Portal>
      <IsInSheetContext value>
        <SheetFooterContext value={footer}>
          <View
            role="dialog"
            aria-label={label}
            aria-modal={isModal}
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, styles.layer]}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={ANIMATION_CONFIG}
              enablePanDownToClose
              enableBlurKeyboardOnGesture
              keyboardBlurBehavior="restore"
              topInset={topInset}
              maxDynamicContentSize={
                isModal ? availableHeight : availableHeight * 0.7
              }
              backdropComponent={isModal ? SheetBackdrop : undefined}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              footerComponent={footer ? SheetFooter : undefined}
              onChange={(_index, position) =>
                onHeightChange?.(availableHeight - position)
              }
              onClose={onClose}>
              <BottomSheetScrollView
                enableFooterMarginAdjustment={Boolean(footer)}
                keyboardShouldPersistTaps="handled"
                tabIndex={0}>
                <View style={[styles.content, {paddingBottom: bottomPadding}]}>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </SheetFooterContext>
      </IsInSheetContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'box-none', overflow: 'hidden'},
  content: {gap: spacing.md, paddingHorizontal: spacing.screen},
});
