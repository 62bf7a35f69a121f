import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Friend} from '../../../../domain/friends/friendLinks';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {SharingHint} from '../../../components/friends/SharingHint';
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
    <>
      <View style={styles.hint}>
        <SharingHint />
      </View>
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
    </>
  );
}

const styles = StyleSheet.create({
  hint: {alignSelf: 'center', maxWidth: '100%'},
});
