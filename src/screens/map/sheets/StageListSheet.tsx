import type {ReactElement} from 'react';

import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {MapSheet} from '../components/MapSheet';
import {StageList} from '../components/StageList';

export function StageListSheet(): ReactElement {
  return (
    <MapSheet label="Stages">
      <SheetHeader overline="Now and next" title="Stages" />
      <StageList />
    </MapSheet>
  );
}
