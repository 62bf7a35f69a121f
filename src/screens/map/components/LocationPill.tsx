import type {ReactElement} from 'react';

import {
  getDistanceToBoundsM,
  isNearGrounds,
  type LatLng,
} from '../../../../domain/geo/coordinates';
import {formatDistance} from '../../../../domain/geo/walking';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {usePermission} from '../../../hooks/usePermission';
import {selectOwnPosition} from '../../../state/location/selectors';
import {selectSelectedPoint} from '../../../state/map/selectionSelectors';
import {selectDirections} from '../../../state/map/slice';
import {useTheme} from '../../../theme/useTheme';
import {StatusPill} from './StatusPill';

/** Says why the selected point or the user's own dot is not on the map. */
export function LocationPill(): ReactElement | null {
  const {colors} = useTheme();
  const {bounds, name} = useFestivalPack().festival;
  const permission = usePermission('location');
  const position = useAppSelector(selectOwnPosition);
  const selectedPoint = useAppSelector(selectSelectedPoint);
  const directions = useAppSelector(selectDirections);

  function renderDistance(prefix: string, point: LatLng): ReactElement | null {
    if (!bounds || isNearGrounds(point, bounds)) {
      return null;
    }
    const distance = formatDistance(getDistanceToBoundsM(point, bounds));
    return (
      <StatusPill
        icon="map-marker-distance"
        label={`${prefix} ${distance} from ${name}`}
        color={colors.textMuted}
      />
    );
  }

  if (selectedPoint) {
    return renderDistance('That’s', selectedPoint);
  }
  // The directions card explains a missing position itself.
  if (directions) {
    return null;
  }
  if (permission.isMissing) {
    return (
      <StatusPill
        icon="crosshairs-gps"
        label={`Turn on ${permission.status === 'approximate' ? 'precise location' : 'location to see yourself'}`}
        color={colors.accent}
        onPress={permission.action.onPress}
      />
    );
  }
  return position ? (
    renderDistance('You’re', position)
  ) : (
    <StatusPill
      icon="crosshairs"
      label="Waiting for location"
      color={colors.textMuted}
    />
  );
}
