import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PairingStep} from '../../../../domain/bluetooth/pairingStep';
import {AnnouncedStatus} from '../../../components/bluetooth/AnnouncedStatus';
import {BluetoothHeader} from '../../../components/bluetooth/BluetoothHeader';
import {SharingHint} from '../../../components/friends/SharingHint';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {useAppSelector} from '../../../hooks/store';
import {selectPairingSignal} from '../../../state/bluetooth/slice';
import {typography} from '../../../theme/typography';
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
  const footer = (
    <>
      <View style={styles.hint}>
        <SharingHint />
      </View>
      <PairingActions step={step} />
    </>
  );
  return (
    <Screen gradientColor={color} footer={footer}>
      <BluetoothHeader overline="Add a friend" title="Tap phones" />
      <ScreenScrollView>
        <PairingIllustration step={step} signal={signal} color={color} />
        <AnnouncedStatus {...describeProgress(step, signal)} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps its height when empty, so that the illustration does not move when sharing turns on.
  hint: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: typography.caption.lineHeight,
  },
});
