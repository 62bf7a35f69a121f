import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme/metrics';

interface ScreenScrollViewProps {
  children: ReactNode;
}

/** A screen's scrolling body: screen margins and even gaps between its children. */
export function ScreenScrollView({
  children,
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom: Math.max(insets.bottom, spacing.xl)},
      ]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen},
});
