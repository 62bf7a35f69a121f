import type {ReactElement} from 'react';

import {formatFriendCode} from '../../../../domain/friends/friendCode';
import {Tile} from '../../../components/Tile';
import {useTheme} from '../../../theme/useTheme';
import {QueuedCommandRow} from './QueuedCommandRow';

interface QueuedCodeRowProps {
  friendCode: string;
}

export function QueuedCodeRow({friendCode}: QueuedCodeRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <QueuedCommandRow
      command={{kind: 'request', friendCode}}
      leading={
        <Tile icon="account-clock-outline" size={40} color={colors.textMuted} />
      }
      title={formatFriendCode(friendCode)}
      sendingText="Sending…"
      delayedText="Waiting for signal"
    />
  );
}
