import type {ReactElement} from 'react';

import {useAnnouncement} from '../../../components/bluetooth/useAnnouncement';
import {StateMessage} from '../../../components/StateMessage';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {startPairing} from '../../../state/bluetooth/pairingThunks';
import {selectIsAtFriendLimit} from '../../../state/friends/selectors';
import {useTheme} from '../../../theme/useTheme';
import type {FailureText} from '../failureText';

interface FailureStateProps {
  failure: FailureText;
}

export function FailureState({
  failure: {tone, ...content},
}: FailureStateProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const isAtFriendLimit = useAppSelector(selectIsAtFriendLimit);
  useAnnouncement(content);
  const retryAction = {
    label: 'Tap again',
    onPress: () => dispatch(startPairing()),
  };
  return (
    <StateMessage
      {...content}
      color={colors[tone]}
      action={isAtFriendLimit ? undefined : retryAction}
    />
  );
}
