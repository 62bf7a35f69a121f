import {type ReactElement, useMemo} from 'react';

import {
  getOverviewTile,
  listVisibleTiles,
  sortTiles,
} from '../../../../domain/map/tiles';
import {useIncrementalItems} from '../../../hooks/useIncrementalItems';
import type {MapViewProps} from '../../../services/mapView';
import {GroundsTile} from './GroundsTile';
import {isInTile} from './svgPaths';

const TILES_PER_FRAME = 2;

type TileLayerProps = Pick<
  MapViewProps,
  'scene' | 'camera' | 'viewport' | 'route' | 'selectedStageId'
>;

/**
 * Android rasterises each SVG into one bitmap, so the grounds are drawn as small tiles. The
 * overview and the previous tiles scale with the camera until the new ones cover them.
 */
export function TileLayer({
  scene,
  camera,
  viewport,
  route,
  selectedStageId,
}: TileLayerProps): ReactElement {
  const visibleTiles = useMemo(() => {
    const stage = scene.stages.find(({id}) => id === selectedStageId);
    // A tile receives only what lies on it, so that the other tiles do not render again.
    return listVisibleTiles(camera, viewport).map(tile => ({
      ...tile,
      route: route && isInTile(route, tile) ? route : null,
      selectedStageId: stage && isInTile(stage, tile) ? stage.id : null,
    }));
  }, [scene, camera, viewport, route, selectedStageId]);
  const tiles = useIncrementalItems(visibleTiles, TILES_PER_FRAME);
  return (
    <>
      <GroundsTile
        {...getOverviewTile(scene.groundsBox)}
        scene={scene}
        route={null}
        selectedStageId={null}
      />
      {sortTiles(tiles, camera.scale).map(({key, ...tile}) => (
        <GroundsTile key={key} {...tile} scene={scene} />
      ))}
    </>
  );
}
