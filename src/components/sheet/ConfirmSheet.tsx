import type {ReactElement, ReactNode} from 'react';

import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Sheet} from './Sheet';
import {SheetHeader} from './SheetHeader';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const {colors} = useTheme();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  const footer = (
    <ButtonRow>
      <Button label="Cancel" variant="outlined" onPress={onClose} />
      <Button
        label={confirmLabel}
        color={colors.danger}
        isDisabled={isConfirmDisabled}
        onPress={confirmAction}
      />
    </ButtonRow>
  );
  return (
    <Sheet label={title} onClose={onClose} footer={footer}>
      <SheetHeader title={title} />
      <AppText color={colors.textMuted}>{message}</AppText>
      {children}
    </Sheet>
  );
}
