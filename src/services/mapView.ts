import type {ComponentType} from 'react';

import type {Camera, Viewport} from '../../domain/map/camera';
import type {MapMarker} from '../../domain/map/markers/marker';
import type {MapScene, Shape} from '../../domain/map/scene';
import type {PlanarPoint} from '../../domain/routing/pathGraph';

export interface RouteShape extends Shape {
  /** A straight line that follows no path; it is drawn dotted. */
  isEstimate: boolean;
}

export interface AccuracyCircle extends PlanarPoint {
  radiusM: number;
}

/** A view animates to a camera from the app. A camera from a gesture is one that the view reported. */
export interface SourcedCamera extends Camera {
  source: 'app' | 'gesture';
}

/** All points are in the coordinates of `scene`. */
export interface MapViewProps {
  scene: MapScene;
  viewport: Viewport;
  camera: SourcedCamera;
  /** In drawing order. */
  markers: MapMarker[];
  route: RouteShape | null;
  accuracyCircle: AccuracyCircle | null;
  selectedStageId: string | null;
  /** The user moved the map. It is called a few times per gesture, never on every frame. */
  onCameraChange(camera: Camera): void;
  /** Also called for a press on a marker. */
  onPress(point: PlanarPoint): void;
  onLongPress(point: PlanarPoint): void;
  /** A screen reader activated a marker. */
  onMarkerActivate(marker: MapMarker): void;
  /** The view cannot be shown. */
  onError(error: unknown): void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
