import type {ReactElement} from 'react';

import {Sheet} from '../../../components/sheet/Sheet';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppDispatch} from '../../../hooks/store';
import {selectionChanged} from '../../../state/map/slice';
import {StageList} from '../components/StageList';

export function StageListSheet(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Sheet label="Stages" onClose={() => dispatch(selectionChanged(null))}>
      <SheetHeader overline="Now and next" title="Stages" />
      <StageList />
    </Sheet>
  );
}
