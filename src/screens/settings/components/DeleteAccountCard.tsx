import {type ReactElement, useState} from 'react';

import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useTheme} from '../../../theme/useTheme';
import {DeleteAccountSheet} from './DeleteAccountSheet';

export function DeleteAccountCard(): ReactElement {
  const {colors} = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <ListRow
        icon="trash-can-outline"
        color={colors.danger}
        title="Delete account"
        subtitle="Reinstalling the app also loses your account."
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteAccountSheet onClose={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}
