import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getInitials} from '../../domain/text/textFormat';
import {useUserColor} from '../hooks/useUserColor';
import {radius} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';

interface AvatarProps {
  /** Null for the phone's own user. */
  uid: string | null;
  displayName: string;
  size?: number;
  isMuted?: boolean;
}

export function Avatar({
  uid,
  displayName,
  size = 40,
  isMuted,
}: AvatarProps): ReactElement {
  const {colors} = useTheme();
  const userColor = useUserColor(uid);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: isMuted ? colors.textMuted : userColor,
        },
      ]}>
      <AppText
        variant="heading"
        color={colors.textOnFill}
        allowFontScaling={false}
        style={{fontSize: size * 0.42, lineHeight: size * 0.56}}>
        {getInitials(displayName, 1)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
