import {type ReactElement, type ReactNode, useLayoutEffect} from 'react';

import {Sheet} from '../../../components/sheet/Sheet';
import {useAppDispatch} from '../../../hooks/store';
import {sheetClosed, sheetOpened} from '../../../state/map/slice';
import {clearSelection, reportSheetHeight} from '../../../state/map/thunks';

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
    dispatch(sheetOpened());
    return () => {
      dispatch(sheetClosed());
    };
  }, [dispatch]);

  return (
    <Sheet
      {...sheetProps}
      isModal={false}
      onClose={onClose ?? (() => dispatch(clearSelection()))}
      onHeightChange={height => dispatch(reportSheetHeight(height))}
    />
  );
}
