import type {ReactElement} from 'react';

import type {UploadStatus} from '../../../../domain/pins/pinDelivery';
import type {ReplyStatus} from '../../../../domain/pins/pinReplies';
import type {MeetPin} from '../../../../domain/pins/schemas';
import {joinDetails} from '../../../../domain/text/textFormat';
import {formatClockTime} from '../../../../domain/time/timeFormat';
import {DELIVERY_STYLES} from '../../../components/pins/deliveryStyles';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../../components/SegmentedControl';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {usePermission} from '../../../hooks/usePermission';
import {selectReplyUploadStatus} from '../../../state/pins/deliverySelectors';
import {selectReminderTime} from '../../../state/pins/reminders';
import {replyToPin} from '../../../state/pins/replies';
import {selectOwnReply} from '../../../state/pins/slice';
import {useTheme} from '../../../theme/useTheme';
import {IconCaption} from '../../../components/IconCaption';

const OPTIONS: SegmentOption<ReplyStatus>[] = [
  {value: 'enRoute', label: 'On my way'},
  {value: 'arrived', label: 'I’m here'},
  {value: 'declined', label: 'Can’t come'},
];

const UPLOAD_TEXTS: Record<UploadStatus, string> = {
  sending: 'Sending…',
  delayed: 'Waiting for signal',
  refused: 'Not sent. Tap your reply to try again',
  sent: 'Your reply was sent',
};

interface ReplyControlProps {
  pin: MeetPin;
}

export function ReplyControl({pin}: ReplyControlProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {festival} = useFestivalPack();
  const status = useAppSelector(
    state => selectOwnReply(state, pin)?.reply.status ?? 'seen',
  );
  const uploadStatus = useAppSelector(state =>
    selectReplyUploadStatus(state, pin),
  );
  const reminderTime = useAppSelector(state => selectReminderTime(state, pin));
  const notificationPermission = usePermission('notifications');

  const {icon, tone} = DELIVERY_STYLES[uploadStatus];
  const reminderText =
    reminderTime !== null &&
    !notificationPermission.isMissing &&
    `Reminder at ${formatClockTime(festival, reminderTime)}`;
  return (
    <>
      {status !== 'seen' && (
        <IconCaption
          icon={icon}
          text={joinDetails([UPLOAD_TEXTS[uploadStatus], reminderText])}
          color={tone && colors[tone]}
        />
      )}
      <SegmentedControl
        label="Your reply"
        variant="filled"
        options={OPTIONS}
        value={status}
        onChange={newStatus => dispatch(replyToPin(pin, newStatus))}
      />
    </>
  );
}
