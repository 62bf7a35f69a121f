import type {ReactElement} from 'react';

import {formatFriendCode} from '../../../../domain/friends/friendCode';
import {CODE_ERROR_MESSAGES} from '../../../../domain/friends/friendMessages';
import {IconButton} from '../../../components/IconButton';
import {Tile} from '../../../components/Tile';
import {useAppDispatch} from '../../../hooks/store';
import {
  type RejectedCode,
  rejectedCodeDismissed,
} from '../../../state/friends/slice';
import {useTheme} from '../../../theme/useTheme';
import {PeerRow} from './PeerRow';

interface RejectedCodeRowProps {
  rejectedCode: RejectedCode;
}

export function RejectedCodeRow({
  rejectedCode: {friendCode, error},
}: RejectedCodeRowProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const title = formatFriendCode(friendCode);
  return (
    <PeerRow
      leading={
        <Tile icon="account-alert-outline" size={40} color={colors.danger} />
      }
      title={title}
      subtitle={CODE_ERROR_MESSAGES[error]}
      subtitleColor={colors.danger}>
      <IconButton
        icon="close"
        label={`Dismiss ${title}`}
        variant="plain"
        color={colors.textMuted}
        onPress={() => dispatch(rejectedCodeDismissed(friendCode))}
      />
    </PeerRow>
  );
}
