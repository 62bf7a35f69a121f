import type {ReactElement} from 'react';

import type {LatLng} from '../../../../domain/geo/coordinates';
import {describePoint} from '../../../../domain/map/describePoint';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppDispatch} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {mapPressed} from '../../../state/map/slice';
import {startPinDraft} from '../../../state/pins/thunks';
import {useTheme} from '../../../theme/useTheme';
import {MapSheet} from '../components/MapSheet';
import {useWalkSummary} from './useWalkSummary';
import {WalkHereButton} from './WalkHereButton';

interface PointSheetProps {
  point: LatLng;
}

export function PointSheet({point}: PointSheetProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const description = describePoint(useFestivalPack(), point);
  const walkSummary = useWalkSummary(point);
  const footer = (
    <>
      <ButtonRow>
        <Button
          icon="bookmark-outline"
          label="Save place"
          variant="outlined"
          onPress={() =>
            dispatch(mapPressed({kind: 'newSavedLocation', point}))
          }
        />
        <WalkHereButton point={point} label="Selected spot" />
      </ButtonRow>
      <Button
        icon="flag"
        label="Drop Meet Here pin"
        color={colors.meetPin}
        onPress={() => dispatch(startPinDraft({point}))}
      />
    </>
  );
  return (
    <MapSheet label="Selected spot" footer={footer}>
      <SheetHeader
        overline="Selected spot"
        overlineColor={colors.accent}
        title={description}
        subtitle={walkSummary}
      />
    </MapSheet>
  );
}
