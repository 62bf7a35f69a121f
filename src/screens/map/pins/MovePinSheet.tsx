import type {ReactElement} from 'react';

import type {LatLng} from '../../../../domain/geo/coordinates';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {cameraFocusChanged} from '../../../state/map/slice';
import {selectPositionOnMap} from '../../../state/pins/draftSelectors';
import {pinDraftMoved} from '../../../state/pins/slice';
import {discardPinDraft, submitPinDraft} from '../../../state/pins/thunks';
import {useTheme} from '../../../theme/useTheme';
import {MapSheet} from '../components/MapSheet';
import {usePointDescription} from '../usePointDescription';

interface MovePinSheetProps {
  point: LatLng;
}

export function MovePinSheet({point}: MovePinSheetProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const position = useAppSelector(selectPositionOnMap);
  const description = usePointDescription(point);

  const discardDraft = (): void => dispatch(discardPinDraft());
  const footer = (
    <ButtonRow>
      <Button label="Cancel" variant="outlined" onPress={discardDraft} />
      <Button
        icon="flag"
        label="Move pin here"
        color={colors.meetPin}
        onPress={() => dispatch(submitPinDraft())}
      />
    </ButtonRow>
  );
  return (
    <MapSheet label="Move your pin" onClose={discardDraft} footer={footer}>
      <SheetHeader
        overline="Tap the new spot on the map"
        overlineColor={colors.meetPin}
        title="Move your pin"
        subtitle={description}
      />
      {position && (
        <Button
          icon="crosshairs-gps"
          label="Use my position"
          variant="outlined"
          onPress={() => {
            dispatch(pinDraftMoved(position));
            dispatch(cameraFocusChanged({kind: 'selection'}));
          }}
        />
      )}
    </MapSheet>
  );
}
