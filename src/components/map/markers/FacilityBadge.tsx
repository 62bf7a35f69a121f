import type {ReactElement} from 'react';

import type {
  FacilityClusterMarker,
  FacilityMarker,
} from '../../../../domain/map/markers/marker';
import {useTheme} from '../../../theme/useTheme';
import {FACILITY_ICONS, getFacilityColor} from '../mapIcons';
import {IconBadge} from './IconBadge';
import {MarkerLabel} from './MarkerLabel';

interface FacilityBadgeProps {
  marker: FacilityMarker | FacilityClusterMarker;
}

export function FacilityBadge({marker}: FacilityBadgeProps): ReactElement {
  const theme = useTheme();
  const {accent, textMuted} = theme.colors;
  const {facilityKind, isHighlighted, label} = marker;
  return (
    <>
      <IconBadge
        icon={FACILITY_ICONS[facilityKind]}
        color={isHighlighted ? accent : getFacilityColor(theme, facilityKind)}
        isFilled={isHighlighted}
        count={
          marker.kind === 'facilityCluster' ? marker.facilityCount : undefined
        }
      />
      <MarkerLabel text={label} color={isHighlighted ? accent : textMuted} />
    </>
  );
}
