import type {ReactElement} from 'react';

import {describePoint} from '../../../../domain/map/describePoint';
import {findSavedLocation} from '../../../../domain/map/savedLocations';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {getSavedLocationIcon} from '../../../components/map/mapIcons';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {Tile} from '../../../components/Tile';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {removeSavedLocation} from '../../../state/map/savedLocationThunks';
import {selectSavedLocations} from '../../../state/map/selectors';
import {useTheme} from '../../../theme/useTheme';
import {MapSheet} from '../components/MapSheet';
import {useWalkSummary} from './useWalkSummary';
import {WalkHereButton} from './WalkHereButton';

interface SavedLocationSheetProps {
  name: string;
}

export function SavedLocationSheet({
  name,
}: SavedLocationSheetProps): ReactElement | null {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const pack = useFestivalPack();
  const location = findSavedLocation(
    useAppSelector(selectSavedLocations),
    name,
  );
  const walkSummary = useWalkSummary(location);
  if (!location) {
    return null;
  }
  const footer = (
    <ButtonRow>
      <Button
        icon="close"
        label="Remove"
        variant="outlined"
        onPress={() => dispatch(removeSavedLocation(location))}
      />
      <WalkHereButton
        point={location}
        label={name}
        target={{kind: 'savedLocation', name}}
      />
    </ButtonRow>
  );
  return (
    <MapSheet label={name} footer={footer}>
      <SheetHeader
        leading={
          <Tile icon={getSavedLocationIcon(name)} color={colors.accent} />
        }
        overline="Only on this phone"
        title={name}
      />
      <Card>
        <ListRow
          icon="map-marker-outline"
          title={describePoint(pack, location)}
          subtitle={walkSummary}
        />
      </Card>
    </MapSheet>
  );
}
