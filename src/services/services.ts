import type {BackendServices} from './backendServices';
import type {Clock} from './clock';
import type {CrashReporter, DeviceServices} from './deviceServices';
import type {MapViewComponent} from './mapView';

/** Everything that an entry point hands to the app. */
export interface Services extends BackendServices, DeviceServices {
  clock: Clock;
  crashReporter: CrashReporter;
  /** The map with a base layer; null when there is no map key. */
  OnlineMapView: MapViewComponent | null;
}
