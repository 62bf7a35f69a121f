import {Portal} from '@gorhom/portal';
import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';

import {useBackButton} from '../../hooks/useBackButton';
import {IsInSheetContext} from '../../hooks/useSurfaceStyle';
import {DeferredMount} from '../DeferredMount';
import {useOpenSheetCount} from './openSheetCount';
import {SheetPanel, type SheetPanelProps} from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  /** Names the dialog for screen readers. */
  label: string;
}

/** A bottom sheet as tall as its content, above the tab bar. It is open while it is rendered. */
export function Sheet({
  label,
  isModal = true,
  ...panelProps
}: SheetProps): ReactElement | null {
  // The portal host sets no keys, so a sheet would take over the state of the one that it replaces.
  const sheetId = useId();
  const isScreenFocused = useIsFocused();
  useBackButton(isScreenFocused, panelProps.onClose);
  useOpenSheetCount(isScreenFocused);

  if (!isScreenFocused) {
    return null;
  }
  return (
    <Portal>
      <IsInSheetContext value>
        <View
          key={sheetId}
          role="dialog"
          collapsable={false}
          aria-label={label}
          aria-modal={isModal}
          onAccessibilityEscape={panelProps.onClose}
          style={[StyleSheet.absoluteFill, styles.layer]}>
          <DeferredMount>
            <SheetPanel {...panelProps} isModal={isModal} />
          </DeferredMount>
        </View>
      </IsInSheetContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'box-none'},
});
