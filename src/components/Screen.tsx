import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {Gradient} from './Gradient';

interface ScreenProps {
  children: ReactNode;
  /** Fades from the top edge into the background. */
  gradientColor?: string;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
}

/** The background, top safe area and keyboard avoidance of a screen. */
export function Screen({
  children,
  gradientColor,
  footer,
}: ScreenProps): ReactElement {
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top + spacing.md,
        },
      ]}>
      {gradientColor ? (
        <View style={styles.gradient}>
          <Gradient
            direction="vertical"
            from={gradientColor}
            to={gradientColor}
            fromOpacity={isDark ? 0.36 : 0.2}
            toOpacity={0}
          />
        </View>
      ) : null}
      {children}
      {footer ? (
        <View
          style={[
            styles.footer,
            {paddingBottom: Math.max(insets.bottom, spacing.lg)},
          ]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  gradient: {position: 'absolute', top: 0, left: 0, right: 0, height: '42%'},
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
});
