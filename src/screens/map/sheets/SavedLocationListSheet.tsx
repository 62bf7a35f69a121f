import type {ReactElement} from 'react';

import {describePoint} from '../../../../domain/map/describePoint';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {getSavedLocationIcon} from '../../../components/map/mapIcons';
import {RowGroup} from '../../../components/RowGroup';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {Tile} from '../../../components/Tile';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectSavedLocations} from '../../../state/map/selectors';
import {selectionChanged, selectMapCentre} from '../../../state/map/slice';
import {selectPositionNearGrounds} from '../../../state/sharing/selectors';
import {useTheme} from '../../../theme/useTheme';
import {MapSheet} from '../components/MapSheet';

export function SavedLocationListSheet(): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const pack = useFestivalPack();
  const locations = useAppSelector(selectSavedLocations);
  const position = useAppSelector(selectPositionNearGrounds);
  const centre = useAppSelector(selectMapCentre);
  const point = position ?? centre;
  const footer = point && (
    <Button
      icon="bookmark-plus"
      label={position ? 'Save where I am' : 'Save the centre of the map'}
      onPress={() =>
        dispatch(selectionChanged({kind: 'newSavedLocation', point}))
      }
    />
  );
  return (
    <MapSheet label="Saved places" footer={footer}>
      <SheetHeader overline="Only on this phone" title="Saved places" />
      <RowGroup>
        {locations.map(({name, ...location}) => (
          <ListRow
            key={name}
            leading={
              <Tile
                icon={getSavedLocationIcon(name)}
                size={40}
                color={colors.accent}
              />
            }
            title={name}
            subtitle={describePoint(pack, location)}
            onPress={() =>
              dispatch(selectionChanged({kind: 'savedLocation', name}))
            }
          />
        ))}
        {locations.length === 0 && (
          <ListRow
            leading={<Tile icon="tent" color={colors.accent} />}
            title="Find your tent in the dark"
            subtitle="Save it while you’re there, or touch and hold any spot on the map."
          />
        )}
      </RowGroup>
    </MapSheet>
  );
}
