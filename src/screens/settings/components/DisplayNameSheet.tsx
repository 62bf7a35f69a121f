import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {DisplayNameField} from '../../../components/DisplayNameField';
import {Sheet} from '../../../components/sheet/Sheet';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useDisplayNameForm} from '../../../hooks/useDisplayNameForm';

interface DisplayNameSheetProps {
  onClose(): void;
}

export function DisplayNameSheet({
  onClose,
}: DisplayNameSheetProps): ReactElement {
  const form = useDisplayNameForm(onClose);
  return (
    <Sheet
      label="Display name"
      onClose={onClose}
      footer={<Button label="Save name" onPress={form.submitName} />}>
      <SheetHeader title="Display name" />
      <DisplayNameField form={form} />
    </Sheet>
  );
}
