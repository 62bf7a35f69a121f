import {type ReactElement, useEffect, useState} from 'react';
import {YamapInstance} from 'react-native-yamap-plus';

import type {MapViewComponent, MapViewProps} from '../../mapView';
import {YandexMap} from './YandexMap';

const LOCALE = 'en_US';

/** MapKit accepts a locale only before it is initialized. */
async function initializeMapKit(apiKey: string): Promise<void> {
  await YamapInstance.setLocale(LOCALE);
  await YamapInstance.init(apiKey);
}

/** MapKit starts when the view first mounts, because Android also runs the app with no UI. */
export function createYandexMapView(apiKey: string): MapViewComponent {
  let initialization: Promise<void> | null = null;

  return function YandexMapView(props: MapViewProps): ReactElement | null {
    const {onError} = props;
    const [isInitialized, setIsInitialized] = useState(false);

    useEffect(() => {
      initialization ??= initializeMapKit(apiKey);
      initialization.then(() => setIsInitialized(true), onError);
    }, [onError]);

    // Mounting the native map before `init` has resolved crashes the app.
    return isInitialized ? <YandexMap {...props} /> : null;
  };
}
