import type {ReactElement} from 'react';

import type {MapMarker} from '../../../../domain/map/markers/marker';
import {getMapPalette} from '../../../theme/mapPalette';
import {useTheme} from '../../../theme/useTheme';
import {getSavedLocationIcon} from '../mapIcons';
import {FacilityBadge} from './FacilityBadge';
import {FriendAvatars} from './FriendAvatars';
import {HaloText} from './HaloText';
import {IconBadge} from './IconBadge';
import {MarkerLabel} from './MarkerLabel';
import {OwnPositionDot} from './OwnPositionDot';
import {PinSymbol} from './PinSymbol';
import {StageLabel} from './StageLabel';

interface MarkerContentProps {
  marker: MapMarker;
}

export function MarkerContent({marker}: MarkerContentProps): ReactElement {
  const theme = useTheme();
  const {colors} = theme;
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
    case 'area': {
      const {text, fill} = getMapPalette(theme).areas[marker.areaKind];
      return (
        <HaloText text={marker.label} color={text} haloColor={fill} isItalic />
      );
    }
  }
}
