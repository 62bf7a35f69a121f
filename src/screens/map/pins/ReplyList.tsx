import type {ReactElement} from 'react';

import type {MeetPin} from '../../../../domain/pins/schemas';
import {useAppSelector} from '../../../hooks/store';
import {selectListedReplies} from '../../../state/pins/replySelectors';
import {ReplyRow} from './ReplyRow';

interface ReplyListProps {
  pin: MeetPin;
}

export function ReplyList({pin}: ReplyListProps): ReactElement {
  const replies = useAppSelector(state => selectListedReplies(state, pin));
  return (
    <>
      {replies.map(friendReply => (
        <ReplyRow key={friendReply.friend.uid} friendReply={friendReply} />
      ))}
    </>
  );
}
