import type {ReactElement} from 'react';

import {describePoint} from '../../../../domain/map/describePoint';
import {Button} from '../../../components/Button';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {pinDraftClosed, selectPinDraft} from '../../../state/pins/slice';
import {submitPinDraft} from '../../../state/pins/thunks';
import {MapSheet} from '../components/MapSheet';

export function MeetPinSheets(): ReactElement | null {
  const dispatch = useAppDispatch();
  const pack = useFestivalPack();
  const draft = useAppSelector(selectPinDraft);
  return (
    draft && (
      <MapSheet
        label="Drop Meet Here pin"
        onClose={() => dispatch(pinDraftClosed())}
        footer={
          <Button label="Drop pin" onPress={() => dispatch(submitPinDraft())} />
        }>
        <SheetHeader
          title="Drop Meet Here pin"
          subtitle={describePoint(pack, draft.point)}
        />
      </MapSheet>
    )
  );
}
