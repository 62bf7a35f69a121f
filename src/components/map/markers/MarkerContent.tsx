import type {ReactElement} from 'react';

import type {MapMarker} from '../../../../domain/map/markers/marker';
import {useTheme} from '../../../theme/useTheme';
import {getSavedLocationIcon} from '../mapIcons';
import {AreaLabel} from './AreaLabel';
import {FacilityBadge} from './FacilityBadge';
import {FriendAvatars} from './FriendAvatars';
import {IconBadge} from './IconBadge';
import {MarkerLabel} from './MarkerLabel';
import {OwnPositionDot} from './OwnPositionDot';
import {PinSymbol} from './PinSymbol';
import {StageLabel} from './StageLabel';

interface MarkerContentProps {
  marker: MapMarker;
}

export function MarkerContent({marker}: MarkerContentProps): ReactElement {
  const {colors} = useTheme();
  switch (marker.kind) {
    case 'stage':
      return <StageLabel marker={marker} />;
    case 'facility':
    case 'facilityCluster':
      return <FacilityBadge marker={marker} />;
    case 'friends':
      return <FriendAvatars marker={marker} />;
    case 'ownPosition':
      return <OwnPositionDot />;
    case 'pin':
    case 'localPin':
      return (
        <PinSymbol icon="flag" color={colors.meetPin} label={marker.label} />
      );
    case 'destination':
      return (
        <PinSymbol
          icon="circle-medium"
          color={colors.accent}
          label={marker.label}
        />
      );
    case 'savedLocation':
      return (
        <>
          <IconBadge
            icon={getSavedLocationIcon(marker.label)}
            color={colors.text}
            isFilled
          />
          <MarkerLabel text={marker.label} color={colors.text} />
        </>
      );
    case 'area':
      return <AreaLabel marker={marker} />;
  }
}
