import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {
  getPendingPeer,
  type PairingStep,
} from '../../../../domain/bluetooth/pairingStep';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useAppDispatch} from '../../../hooks/store';
import {startPairing} from '../../../state/bluetooth/pairingThunks';
import {ConfirmationActions} from './ConfirmationActions';

interface PairingActionsProps {
  step: PairingStep;
}

export function PairingActions({step}: PairingActionsProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pendingPeer = getPendingPeer(step);
  if (pendingPeer) {
    return (
      <ConfirmationActions
        peer={pendingPeer}
        isConfirmed={step.kind === 'awaitingPeer'}
      />
    );
  }
  if (step.kind === 'paired') {
    return (
      <ButtonRow>
        <Button
          label="Add another"
          variant="outlined"
          onPress={() => dispatch(startPairing())}
        />
        <Button label="Done" icon="check" onPress={() => navigation.goBack()} />
      </ButtonRow>
    );
  }
  return (
    <Button
      label="Use a code instead"
      variant="outlined"
      onPress={() => navigation.goBack()}
    />
  );
}
