import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectDisplayName} from '../../../state/account/selectors';
import {DisplayNameSheet} from './DisplayNameSheet';

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const {festival} = useFestivalPack();
  const displayName = useAppSelector(selectDisplayName);
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="tent"
          title="Festival"
          subtitle={festival.name}
          onPress={() => navigation.navigate('FestivalPicker')}
        />
        <ListRow
          icon="account-outline"
          title="Display name"
          subtitle={displayName}
          onPress={() => setIsEditingName(true)}
        />
      </RowGroup>
      {isEditingName && (
        <DisplayNameSheet onClose={() => setIsEditingName(false)} />
      )}
    </>
  );
}
