import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {StateMessage} from '../../../components/StateMessage';
import {useAppSelector} from '../../../hooks/store';
import {selectIsOnline} from '../../../state/device/slice';
import {useTheme} from '../../../theme/useTheme';

export function NoAccountState(): ReactElement {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <StateMessage
      icon={isOnline ? 'account-clock-outline' : 'cloud-off-outline'}
      color={isOnline ? colors.accent : colors.warning}
      title={isOnline ? 'Getting your code' : 'Connect once to add friends'}
      message="Your private code appears here after a moment of signal. The lineup and map already work."
      action={{
        label: 'Browse the lineup',
        onPress: () => navigation.navigate('Tabs', {screen: 'Lineup'}),
      }}
    />
  );
}
