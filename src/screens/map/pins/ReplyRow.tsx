import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  describeReply,
  type ReplyStatus,
} from '../../../../domain/pins/pinReplies';
import {formatTimeAgo} from '../../../../domain/time/timeFormat';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import type {IconName} from '../../../components/Icon';
import {Tag} from '../../../components/Tag';
import {useAppSelector} from '../../../hooks/store';
import {selectNowMs} from '../../../state/device/slice';
import type {FriendReply} from '../../../state/pins/replySelectors';
import {spacing} from '../../../theme/metrics';
import type {Palette} from '../../../theme/palette';
import {useTheme} from '../../../theme/useTheme';

const TAG_STYLES: Record<
  ReplyStatus,
  {icon: IconName; colorName: keyof Palette}
> = {
  seen: {icon: 'eye-outline', colorName: 'textMuted'},
  enRoute: {icon: 'walk', colorName: 'accent'},
  arrived: {icon: 'check', colorName: 'success'},
  declined: {icon: 'close', colorName: 'textMuted'},
};

interface ReplyRowProps {
  friendReply: FriendReply;
}

export function ReplyRow({
  friendReply: {friend, reply, isCurrent},
}: ReplyRowProps): ReactElement {
  const {colors} = useTheme();
  const nowMs = useAppSelector(selectNowMs);
  const {icon, colorName} = TAG_STYLES[reply.status];
  const walkMinutes = isCurrent ? reply.walkMinutes : null;
  return (
    <View accessible style={styles.row}>
      <Avatar uid={friend.uid} displayName={friend.displayName} size={34} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {friend.displayName}
        </AppText>
        <AppText
          variant="caption"
          color={isCurrent ? undefined : colors.warning}>
          {isCurrent
            ? formatTimeAgo(reply.at, nowMs)
            : 'Hasn’t seen the latest change'}
        </AppText>
      </View>
      <Tag
        icon={icon}
        label={describeReply({...reply, walkMinutes}, nowMs)}
        color={isCurrent ? colors[colorName] : colors.textMuted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: {flex: 1, minWidth: 80},
});
