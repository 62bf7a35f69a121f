import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {formatCount} from '../../../../domain/text/textFormat';
import {formatTimeAgo} from '../../../../domain/time/timeFormat';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectNowMs} from '../../../state/device/slice';
import {
  selectLastCheckTime,
  selectLineupChanges,
} from '../../../state/lineupUpdates/selectors';
import {checkLineupUpdatesWithToast} from '../../../state/lineupUpdates/thunks';

export function LineupVersionCard(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {festival} = useFestivalPack();
  const nowMs = useAppSelector(selectNowMs);
  const lastCheckTime = useAppSelector(selectLastCheckTime);
  const changeCount = useAppSelector(selectLineupChanges).length;
  const [isChecking, setIsChecking] = useState(false);

  async function checkUpdates(): Promise<void> {
    setIsChecking(true);
    await dispatch(checkLineupUpdatesWithToast());
    setIsChecking(false);
  }

  return (
    <RowGroup>
      <ListRow
        icon="update"
        title={`Lineup version ${festival.lineupVersion}`}
        subtitle={
          lastCheckTime === null
            ? 'Not checked yet'
            : `Checked ${formatTimeAgo(lastCheckTime, nowMs)}`
        }
        trailing={
          <Button
            label="Check updates"
            variant="tinted"
            size="compact"
            isBusy={isChecking}
            onPress={checkUpdates}
          />
        }
      />
      {changeCount > 0 && (
        <ListRow
          icon="calendar-edit-outline"
          title="What changed"
          subtitle={formatCount(changeCount, 'recent change')}
          onPress={() => navigation.navigate('LineupChanges')}
        />
      )}
    </RowGroup>
  );
}
