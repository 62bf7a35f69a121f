import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SECOND_MS} from '../../domain/time/units';
import {useAppDispatch, useAppSelector} from '../hooks/store';
import {useDeferredUnlessNull} from '../hooks/useDeferredUnlessNull';
import {selectIsMapVisible} from '../state/map/selectors';
import {dismissToast, selectToast} from '../state/toast/slice';
import {radius, spacing, TAB_BAR_HEIGHT} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';

const SHORT_DURATION_MS = 3.5 * SECOND_MS;
const LONG_DURATION_MS = 7 * SECOND_MS;
const TONE_ICONS = {
  success: 'check-circle',
  warning: 'alert-circle-outline',
  danger: 'alert',
} as const;

interface ToastHostProps {
  isSheetOpen: boolean;
}

export function ToastHost({isSheetOpen}: ToastHostProps): ReactElement | null {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useDeferredUnlessNull(useAppSelector(selectToast));
  const isMapVisible = useAppSelector(selectIsMapVisible);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.button || toast.tone === 'danger'
        ? LONG_DURATION_MS
        : SHORT_DURATION_MS;
    const timer = setTimeout(
      () => dispatch(dismissToast(toast.id)),
      durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) {
    return null;
  }
  const {id, message, tone, button} = toast;
  // A sheet and the map's controls fill the bottom of the screen.
  const position =
    isSheetOpen || isMapVisible
      ? {top: insets.top + spacing.sm}
      : {bottom: insets.bottom + TAB_BAR_HEIGHT + spacing.screen};
  return (
    <View
      role="status"
      style={[
        styles.toast,
        position,
        {backgroundColor: colors.surfaceRaised, borderColor: colors.track},
      ]}>
      {tone && <Icon name={TONE_ICONS[tone]} size={20} color={colors[tone]} />}
      <AppText variant="label" numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {button && (
        <Button
          label={button.label}
          variant="text"
          size="compact"
          onPress={() => {
            dispatch(dismissToast(id));
            dispatch(button.action);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.35)',
  },
  message: {flex: 1, marginVertical: spacing.md},
});
