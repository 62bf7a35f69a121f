import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {OfflineMapView} from '../../components/map/offline/OfflineMapView';
import {useAppSelector} from '../../hooks/store';
import {useIsScreenReaderEnabled} from '../../hooks/useIsScreenReaderEnabled';
import {useServices} from '../../hooks/useServices';
import type {MapViewComponent} from '../../services/mapView';
import {selectIsOnline} from '../../state/device/slice';

interface MapViewChoice {
  MapView: MapViewComponent;
  onError(error: unknown): void;
}

/** Chooses when the tab gains focus, so that a change of signal never swaps the map under a finger. */
export function useMapView(): MapViewChoice {
  const {OnlineMapView, crashReporter} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const isFocused = useIsFocused();
  // The online map draws its markers as images, which a screen reader cannot reach.
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [wasFocused, setWasFocused] = useState(isFocused);
  const [wasOnlineAtFocus, setWasOnlineAtFocus] = useState(isOnline);
  const [hasFailed, setHasFailed] = useState(false);

  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    if (isFocused) {
      setWasOnlineAtFocus(isOnline);
    }
  }

  const onError = useCallback(
    (error: unknown) => {
      crashReporter.reportError(error, 'showOnlineMap');
      setHasFailed(true);
    },
    [crashReporter],
  );

  return {
    MapView:
      OnlineMapView && wasOnlineAtFocus && !hasFailed && !isScreenReaderEnabled
        ? OnlineMapView
        : OfflineMapView,
    onError,
  };
}
