import type {ReactElement} from 'react';
import {type Point, Polygon, Polyline} from 'react-native-yamap-plus';

import type {Shape} from '../../../../domain/map/scene';
import {getStageStyle} from '../../../components/map/shapeStyles';
import {getMapPalette} from '../../../theme/mapPalette';
import {applyOpacity} from '../../../theme/theme';
import {useTheme} from '../../../theme/useTheme';
import type {MapViewProps} from '../../mapView';
import {toYandexPoint} from './yandexPoints';
import {Z_INDEXES} from './zIndexes';

/** Lets the base map's roads and buildings show through. */
const AREA_OPACITY = 0.7;
const PATH_WIDTH = 4;

type YandexGroundsProps = Pick<MapViewProps, 'scene' | 'selectedStageId'>;

/** A Fragment, because overlays must be direct native children of the map. */
export function YandexGrounds({
  scene,
  selectedStageId,
}: YandexGroundsProps): ReactElement {
  const theme = useTheme();
  const palette = getMapPalette(theme);
  const listPoints = ({points}: Shape): Point[] =>
    points.map(point => toYandexPoint(scene.projection, point));
  return (
    <>
      {scene.areas.map(area => (
        <Polygon
          key={area.id}
          points={listPoints(area)}
          fillColor={applyOpacity(palette.areas[area.kind].fill, AREA_OPACITY)}
          strokeColor={palette.areas[area.kind].outline}
          strokeWidth={1}
          zIndex={Z_INDEXES[area.kind]}
        />
      ))}
      {scene.paths.map(path => (
        <Polyline
          key={path.id}
          points={listPoints(path)}
          strokeColor={palette.path}
          strokeWidth={PATH_WIDTH}
          outlineColor={palette.pathOutline}
          outlineWidth={1}
          zIndex={Z_INDEXES.path}
        />
      ))}
      {scene.stages.map(stage => (
        <Polygon
          key={stage.id}
          points={listPoints(stage)}
          {...getStageStyle(
            theme.getCategoricalColor(stage.rank),
            stage.id === selectedStageId,
          )}
          zIndex={Z_INDEXES.stage}
        />
      ))}
    </>
  );
}
