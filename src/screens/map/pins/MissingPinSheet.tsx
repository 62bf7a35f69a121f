import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {Tile} from '../../../components/Tile';
import {useAppDispatch} from '../../../hooks/store';
import {selectionChanged} from '../../../state/map/slice';
import {useTheme} from '../../../theme/useTheme';
import {MapSheet} from '../components/MapSheet';

const TITLE = 'This pin is gone';

export function MissingPinSheet(): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const footer = (
    <Button
      label="Back to the map"
      variant="outlined"
      onPress={() => dispatch(selectionChanged(null))}
    />
  );
  return (
    <MapSheet label={TITLE} footer={footer}>
      <SheetHeader
        leading={<Tile icon="flag-off-outline" color={colors.textMuted} />}
        title={TITLE}
        subtitle="It was removed, or its 3 hours are up."
      />
    </MapSheet>
  );
}
