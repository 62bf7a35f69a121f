import type {ReactElement, ReactNode} from 'react';

import {BluetoothHeader} from '../../../components/bluetooth/BluetoothHeader';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {MapButton} from './MapButton';

interface UnavailableViewProps {
  friendUid: string;
  title: string;
  /** The reason why no search can run. */
  children: ReactNode;
}

export function UnavailableView({
  friendUid,
  title,
  children,
}: UnavailableViewProps): ReactElement {
  return (
    <Screen footer={<MapButton friendUid={friendUid} />}>
      <BluetoothHeader overline="Find Nearby" title={title} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
