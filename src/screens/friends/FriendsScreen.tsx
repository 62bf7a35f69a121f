import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {MAX_FRIEND_COUNT} from '../../../domain/friends/friendLinks';
import {Button} from '../../components/Button';
import {PermissionNotice} from '../../components/PermissionNotice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useAppSelector} from '../../hooks/store';
import {selectUser} from '../../state/account/selectors';
import {
  selectFriends,
  selectHasRequestRows,
} from '../../state/friends/selectors';
import {CodeCard} from './components/CodeCard';
import {FriendList} from './components/FriendList';
import {NoAccountState} from './components/NoAccountState';
import {NoFriendsState} from './components/NoFriendsState';
import {PeerSheet} from './components/PeerSheet';
import {RequestList} from './components/RequestList';
import {SharingCard} from './components/SharingCard';

export function FriendsScreen(): ReactElement {
  const navigation = useNavigation();
  const friendCode = useAppSelector(state => selectUser(state)?.friendCode);
  const friendCount = useAppSelector(state => selectFriends(state).length);
  const hasRequestRows = useAppSelector(selectHasRequestRows);

  if (friendCode === undefined) {
    return (
      <Screen>
        <ScreenHeader overline="Pennant" title="Friends" />
        <ScreenScrollView>
          <SharingCard />
          <NoAccountState />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        overline={`${friendCount} of ${MAX_FRIEND_COUNT}`}
        title="Friends"
        trailing={
          <Button
            label="Tap phones"
            icon="cellphone-nfc"
            variant="outlined"
            onPress={() => navigation.navigate('Pairing')}
          />
        }
      />
      <FriendList
        header={
          <>
            <SharingCard />
            <CodeCard friendCode={friendCode} />
            <RequestList />
          </>
        }
        footer={
          friendCount === 0 && !hasRequestRows ? (
            <NoFriendsState friendCode={friendCode} />
          ) : (
            <PermissionNotice
              kind="notifications"
              title="Get friend alerts"
              reason="Know when a friend accepts, reaches your stage or drops a pin."
            />
          )
        }
      />
      <PeerSheet />
    </Screen>
  );
}
