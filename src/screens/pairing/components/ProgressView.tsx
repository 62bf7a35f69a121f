import type {ReactElement} from 'react';

import type {PairingStep} from '../../../../domain/bluetooth/pairingStep';
import {AnnouncedStatus} from '../../../components/bluetooth/AnnouncedStatus';
import {BluetoothHeader} from '../../../components/bluetooth/BluetoothHeader';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {useAppSelector} from '../../../hooks/store';
import {selectPairingSignal} from '../../../state/bluetooth/slice';
import {useTheme} from '../../../theme/useTheme';
import {describeProgress} from '../progressText';
import {PairingActions} from './PairingActions';
import {PairingIllustration} from './PairingIllustration';

interface ProgressViewProps {
  step: PairingStep;
}

export function ProgressView({step}: ProgressViewProps): ReactElement {
  const {colors} = useTheme();
  const signal = useAppSelector(selectPairingSignal);
  const color = step.kind === 'paired' ? colors.success : colors.accent;
  return (
    <Screen gradientColor={color} footer={<PairingActions step={step} />}>
      <BluetoothHeader overline="Add a friend" title="Tap phones" />
      <ScreenScrollView>
        <PairingIllustration step={step} signal={signal} color={color} />
        <AnnouncedStatus {...describeProgress(step, signal)} />
      </ScreenScrollView>
    </Screen>
  );
}
