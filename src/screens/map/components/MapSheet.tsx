import {type ReactElement, type ReactNode, useLayoutEffect} from 'react';

import {Sheet} from '../../../components/sheet/Sheet';
import {useAppDispatch} from '../../../hooks/store';
import {selectionChanged, sheetHeightChanged} from '../../../state/map/slice';

/** Lets the camera move while the sheet opens; the measured height arrives when it has opened. */
const ESTIMATED_HEIGHT = 280;

interface MapSheetProps {
  /** Names the dialog for screen readers. */
  label: string;
  /** Defaults to clearing the selection. */
  onClose?(): void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A sheet that leaves the map usable, and keeps the map's subject visible above it. */
export function MapSheet({
  onClose,
  ...sheetProps
}: MapSheetProps): ReactElement {
  const dispatch = useAppDispatch();

  useLayoutEffect(() => {
    dispatch(sheetHeightChanged(ESTIMATED_HEIGHT));
    return () => {
      dispatch(sheetHeightChanged(0));
    };
  }, [dispatch]);

  function reportHeight(height: number): void {
    if (height > 0) {
      dispatch(sheetHeightChanged(height));
    }
  }

  return (
    <Sheet
      {...sheetProps}
      isModal={false}
      onClose={onClose ?? (() => dispatch(selectionChanged(null)))}
      onHeightChange={reportHeight}
    />
  );
}
