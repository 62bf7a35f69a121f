import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {OfflinePill} from '../OfflinePill';

interface BluetoothHeaderProps {
  overline: string;
  title: string;
}

export function BluetoothHeader({
  overline,
  title,
}: BluetoothHeaderProps): ReactElement {
  const {colors} = useTheme();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <IconButton
          icon="close"
          label="Close"
          onPress={() => navigation.goBack()}
        />
        <OfflinePill />
      </View>
      <AppText variant="overline" color={colors.text} isCentered>
        {overline}
      </AppText>
      <AppText role="heading" variant="title" isCentered numberOfLines={2}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.screen, paddingBottom: spacing.md},
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
