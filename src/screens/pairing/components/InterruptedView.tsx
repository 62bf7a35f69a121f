import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';

import {BluetoothHeader} from '../../../components/bluetooth/BluetoothHeader';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';

interface InterruptedViewProps {
  /** The reason why pairing cannot continue. */
  children: ReactNode;
}

export function InterruptedView({
  children,
}: InterruptedViewProps): ReactElement {
  const navigation = useNavigation();
  const footer = (
    <Button
      label="Back to Friends"
      variant="outlined"
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <Screen footer={footer}>
      <BluetoothHeader overline="Add a friend" title="Tap phones" />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
