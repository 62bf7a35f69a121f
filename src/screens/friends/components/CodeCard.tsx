import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/Card';
import {useAppSelector} from '../../../hooks/store';
import {selectIsAtFriendLimit} from '../../../state/friends/selectors';
import {spacing} from '../../../theme/metrics';
import {CodeForm} from './CodeForm';
import {FriendLimitNotice} from './FriendLimitNotice';
import {OwnCode} from './OwnCode';

interface CodeCardProps {
  friendCode: string;
}

export function CodeCard({friendCode}: CodeCardProps): ReactElement {
  const isAtLimit = useAppSelector(selectIsAtFriendLimit);
  return (
    <Card style={styles.card}>
      <OwnCode friendCode={friendCode} />
      {isAtLimit ? <FriendLimitNotice /> : <CodeForm />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: 14},
});
