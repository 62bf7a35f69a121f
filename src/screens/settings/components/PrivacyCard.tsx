import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {ListRow} from '../../../components/ListRow';
import {PermissionNotice} from '../../../components/PermissionNotice';
import {RowGroup} from '../../../components/RowGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {useSetting} from '../useSetting';

export function PrivacyCard(): ReactElement {
  const navigation = useNavigation();
  const [areFavouritesShared, setAreFavouritesShared] = useSetting(
    'areFavouritesShared',
  );
  const [isFindable, setIsFindable] = useSetting('isFindableInBackground');
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="star-outline"
          title="Show friends my starred sets"
          subtitle="So they can see where you’re headed"
          isOn={areFavouritesShared}
          onChange={setAreFavouritesShared}
        />
        <SwitchRow
          icon="radar"
          title="Findable in the background"
          subtitle="For Find Nearby, while you share your location. An iPhone needs that screen open to be found by Android."
          isOn={isFindable}
          onChange={setIsFindable}
        />
        <ListRow
          icon="shield-lock-outline"
          title="Your data"
          subtitle="What’s collected and who sees it"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      {isFindable && (
        <PermissionNotice
          kind="bluetooth"
          title="Allow Bluetooth"
          reason="Friends can’t find your phone without it."
        />
      )}
    </>
  );
}
