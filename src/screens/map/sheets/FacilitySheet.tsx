import type {ReactElement} from 'react';

import {describeSurroundings} from '../../../../domain/map/describePoint';
import {
  FACILITY_KIND_NAMES,
  getFacilityName,
} from '../../../../domain/map/facilityNames';
import {joinDetails} from '../../../../domain/text/textFormat';
import {FACILITY_ICONS} from '../../../components/map/mapIcons';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {Tile} from '../../../components/Tile';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectFacility} from '../../../state/map/sceneSelectors';
import {selectPositionNearGrounds} from '../../../state/sharing/selectors';
import {useTheme} from '../../../theme/useTheme';
import {MapSheet} from '../components/MapSheet';
import {DestinationActions} from './DestinationActions';
import {useWalkSummary} from './useWalkSummary';

interface FacilitySheetProps {
  facilityId: string;
  isNearest: boolean;
}

export function FacilitySheet({
  facilityId,
  isNearest,
}: FacilitySheetProps): ReactElement | null {
  const {colors} = useTheme();
  const pack = useFestivalPack();
  const facility = useAppSelector(state => selectFacility(state, facilityId));
  const hasPosition = useAppSelector(
    state => selectPositionNearGrounds(state) !== null,
  );
  const walkSummary = useWalkSummary(facility);
  if (!facility) {
    return null;
  }
  const name = getFacilityName(facility);
  const kindName = FACILITY_KIND_NAMES[facility.kind];
  return (
    <MapSheet
      label={name}
      footer={
        <DestinationActions
          point={facility}
          label={name}
          target={{kind: 'facility', facilityId}}
        />
      }>
      <SheetHeader
        leading={
          <Tile icon={FACILITY_ICONS[facility.kind]} color={colors.accent} />
        }
        overline={
          isNearest && hasPosition
            ? `Nearest ${kindName.toLowerCase()}`
            : kindName
        }
        overlineColor={colors.accent}
        title={name}
        subtitle={joinDetails([
          walkSummary,
          describeSurroundings(pack, facility, name),
        ])}
      />
    </MapSheet>
  );
}
