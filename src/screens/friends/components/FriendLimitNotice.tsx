import type {ReactElement} from 'react';

import {FRIEND_LIMIT_MESSAGES} from '../../../../domain/friends/friendMessages';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useTheme} from '../../../theme/useTheme';

export function FriendLimitNotice(): ReactElement {
  const {colors} = useTheme();
  return (
    <Card tintColor={colors.warning}>
      <ListRow
        leading={<Icon name="account-group" color={colors.warning} />}
        title="Your list is full"
        subtitle={FRIEND_LIMIT_MESSAGES.ownLimitReached}
      />
    </Card>
  );
}
