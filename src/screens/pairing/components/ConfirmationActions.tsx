import type {ReactElement} from 'react';

import type {Friend} from '../../../../domain/friends/friendLinks';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useAppDispatch} from '../../../hooks/store';
import {confirmPairing} from '../../../state/bluetooth/pairingThunks';
import {pairingStepChanged} from '../../../state/bluetooth/slice';

interface ConfirmationActionsProps {
  peer: Friend;
  isConfirmed: boolean;
}

export function ConfirmationActions({
  peer,
  isConfirmed,
}: ConfirmationActionsProps): ReactElement {
  const dispatch = useAppDispatch();

  function cancelPairing(): void {
    const reason = 'cancelled';
    dispatch(pairingStepChanged({kind: 'confirmationFailed', peer, reason}));
  }

  return (
    <ButtonRow>
      <Button label="Cancel" variant="outlined" onPress={cancelPairing} />
      <Button
        label={isConfirmed ? 'Waiting' : 'Confirm'}
        icon="check"
        variant={isConfirmed ? 'tinted' : 'filled'}
        isBusy={isConfirmed}
        onPress={() => dispatch(confirmPairing(peer))}
      />
    </ButtonRow>
  );
}
