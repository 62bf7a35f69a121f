import {type ReactElement, useState} from 'react';

import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionLabel} from '../../../components/SectionLabel';
import {ConfirmSheet} from '../../../components/sheet/ConfirmSheet';
import {TextField} from '../../../components/TextField';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {deletionRequested} from '../../../state/account/slice';
import {selectIsOnline} from '../../../state/device/slice';
import {useTheme} from '../../../theme/useTheme';

const CONFIRMATION_WORD = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

interface DeleteAccountSheetProps {
  onClose(): void;
}

export function DeleteAccountSheet({
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [text, setText] = useState('');
  const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;
  return (
    <ConfirmSheet
      title="Delete your account?"
      message="Your friends, stars, pins, location, stats and badges are removed from our servers and this phone. This can’t be undone."
      confirmLabel="Delete for good"
      isConfirmDisabled={!isOnline || !isConfirmed}
      onConfirm={() => dispatch(deletionRequested())}
      onClose={onClose}>
      {isOnline ? (
        <>
          <SectionLabel label={FIELD_LABEL} />
          <TextField
            label={FIELD_LABEL}
            value={text}
            onChangeText={setText}
            color={colors.danger}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      ) : (
        <Card tintColor={colors.warning}>
          <ListRow
            icon="cloud-off-outline"
            color={colors.warning}
            title="Connect to delete"
            subtitle="Your data has to come off our servers too."
          />
        </Card>
      )}
    </ConfirmSheet>
  );
}
