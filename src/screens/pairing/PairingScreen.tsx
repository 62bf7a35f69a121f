import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';

import {RadioErrorState} from '../../components/bluetooth/RadioErrorState';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {selectIsPairingOffline} from '../../state/bluetooth/pairingSelectors';
import {startPairing} from '../../state/bluetooth/pairingThunks';
import {selectRadioError} from '../../state/bluetooth/selectors';
import {
  pairingStepChanged,
  selectPairingStep,
} from '../../state/bluetooth/slice';
import {FailureState} from './components/FailureState';
import {InterruptedView} from './components/InterruptedView';
import {OfflineState} from './components/OfflineState';
import {ProgressView} from './components/ProgressView';
import {describeFailure} from './failureText';

export function PairingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const step = useAppSelector(selectPairingStep);
  const radioError = useAppSelector(selectRadioError);
  const isOffline = useAppSelector(selectIsPairingOffline);

  useFocusEffect(
    useCallback(() => {
      dispatch(startPairing());
      return () => dispatch(pairingStepChanged({kind: 'closed'}));
    }, [dispatch]),
  );

  const failure = describeFailure(step);
  if (failure) {
    return (
      <InterruptedView>
        <FailureState failure={failure} />
      </InterruptedView>
    );
  }
  // The step is `closed` during the first render.
  const isSearching = step.kind === 'searching' || step.kind === 'closed';
  if (isSearching && radioError) {
    return (
      <InterruptedView>
        <RadioErrorState
          error={radioError}
          permissionReason="Tap phones uses Bluetooth to notice the phone that you hold against yours."
        />
      </InterruptedView>
    );
  }
  if (isSearching && isOffline) {
    return (
      <InterruptedView>
        <OfflineState />
      </InterruptedView>
    );
  }
  return <ProgressView step={step} />;
}
