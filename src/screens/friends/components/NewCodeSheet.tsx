import type {ReactElement} from 'react';

import {ConfirmSheet} from '../../../components/sheet/ConfirmSheet';
import {useAppSelector} from '../../../hooks/store';
import {selectIsSessionOnline} from '../../../state/account/selectors';

interface NewCodeSheetProps {
  onConfirm(): void;
  onClose(): void;
}

export function NewCodeSheet({
  onConfirm,
  onClose,
}: NewCodeSheetProps): ReactElement {
  const isOnline = useAppSelector(selectIsSessionOnline);
  return (
    <ConfirmSheet
      title="Get a new code?"
      message="Your current code stops working. You keep your friends and requests."
      confirmLabel={isOnline ? 'Replace code' : 'Connect to replace'}
      isConfirmDisabled={!isOnline}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
