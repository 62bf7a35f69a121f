import {type ReactElement, useDeferredValue} from 'react';

import type {Camera} from '../../../../domain/map/camera';
import {getOverviewTile, listVisibleTiles} from '../../../../domain/map/tiles';
import type {MapViewProps} from '../../../services/mapView';
import {GroundsTile} from './GroundsTile';
import {isInTile} from './svgPaths';

type TileLayerProps = Pick<
  MapViewProps,
  'scene' | 'camera' | 'viewport' | 'route' | 'selectedStageId'
>;

/** Android rasterises each SVG into one bitmap, so the grounds are drawn as small tiles. */
export function TileLayer({
  scene,
  camera,
  viewport,
  route,
  selectedStageId,
}: TileLayerProps): ReactElement {
  // The old tiles, or at first the overview, scale with the camera until the new ones have rendered.
  const drawnCamera = useDeferredValue<Camera | null>(camera, null);
  const selectedStage = scene.stages.find(({id}) => id === selectedStageId);
  const tiles = [
    getOverviewTile(scene.groundsBox),
    ...(drawnCamera ? listVisibleTiles(drawnCamera, viewport) : []),
  ];
  return (
    <>
      {tiles.map(({key, ...tile}) => (
        // A tile receives only what lies on it, so that the other tiles do not render again.
        <GroundsTile
          key={key}
          {...tile}
          scene={scene}
          route={route && isInTile(route, tile) ? route : null}
          selectedStageId={
            selectedStage && isInTile(selectedStage, tile)
              ? selectedStageId
              : null
          }
        />
      ))}
    </>
  );
}
