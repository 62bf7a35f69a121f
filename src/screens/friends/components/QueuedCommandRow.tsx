import type {ReactElement, ReactNode} from 'react';

import type {FriendCommand} from '../../../../domain/friends/friendCommands';
import {Button} from '../../../components/Button';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectIsQueueDelayed} from '../../../state/friends/selectors';
import {commandDequeued} from '../../../state/friends/slice';
import {useTheme} from '../../../theme/useTheme';
import {PeerRow} from './PeerRow';

interface QueuedCommandRowProps {
  command: FriendCommand;
  leading: ReactNode;
  title: string;
  sendingText: string;
  delayedText: string;
}

/** A change that the server has not confirmed. It can be undone while it waits for a connection. */
export function QueuedCommandRow({
  command,
  leading,
  title,
  sendingText,
  delayedText,
}: QueuedCommandRowProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const isDelayed = useAppSelector(selectIsQueueDelayed);
  if (!isDelayed) {
    return <PeerRow leading={leading} title={title} subtitle={sendingText} />;
  }
  return (
    <PeerRow
      leading={leading}
      title={title}
      subtitle={delayedText}
      subtitleColor={colors.warning}>
      <Button
        label="Undo"
        accessibilityLabel={`Undo, ${title}`}
        variant="outlined"
        size="compact"
        color={colors.textMuted}
        onPress={() => dispatch(commandDequeued(command))}
      />
    </PeerRow>
  );
}
