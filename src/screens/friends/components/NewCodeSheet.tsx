import type {ReactElement} from 'react';

import {ConfirmSheet} from '../../../components/sheet/ConfirmSheet';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectIsSessionOnline} from '../../../state/account/selectors';
import {regenerateFriendCode} from '../../../state/friends/thunks';

interface NewCodeSheetProps {
  onClose(): void;
}

export function NewCodeSheet({onClose}: NewCodeSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsSessionOnline);
  return (
    <ConfirmSheet
      title="Get a new code?"
      message="Your current code stops working. You keep your friends and requests."
      confirmLabel={isOnline ? 'Replace code' : 'Connect to replace'}
      isConfirmDisabled={!isOnline}
      onConfirm={() => dispatch(regenerateFriendCode())}
      onClose={onClose}
    />
  );
}
