import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useAppSelector} from '../../../hooks/store';
import {selectSessionStatus} from '../../../state/account/selectors';
import {selectIsOnline} from '../../../state/device/slice';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

export function SignInStatus(): ReactElement | null {
  const {colors} = useTheme();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const isOnline = useAppSelector(selectIsOnline);
  if (sessionStatus === 'signedIn' || sessionStatus === 'ready') {
    return null;
  }
  const isPending = isOnline && sessionStatus === 'signingIn';
  return (
    <View style={styles.row}>
      {isPending ? (
        <ActivityIndicator aria-hidden size="small" color={colors.textMuted} />
      ) : (
        <Icon name="cloud-off-outline" size={20} color={colors.warning} />
      )}
      <AppText variant="caption" style={styles.text}>
        {isPending
          ? 'Setting up your private account'
          : 'No signal yet. Carry on, and we’ll set up your account when it’s back.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
