import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

import {getBoxCentre, getBoxSize} from '../../../../domain/map/box';
import type {TileArea} from '../../../../domain/map/tiles';
import type {MapViewProps} from '../../../services/mapView';
import {getMapPalette} from '../../../theme/mapPalette';
import {useTheme} from '../../../theme/useTheme';
import {
  getBackdropColor,
  ROUTE_OUTLINE_WIDTH,
  ROUTE_WIDTH,
} from '../shapeStyles';
import {AreaPaths} from './AreaPaths';
import {OutlinedLine} from './OutlinedLine';
import {StagePaths} from './StagePaths';
import {formatLine, isInTile} from './svgPaths';

const PATH_WIDTH_M = 6;
const MIN_PATH_WIDTH = 2.5;
const MAX_PATH_WIDTH = 16;

type GroundsTileProps = TileArea &
  Pick<MapViewProps, 'scene' | 'route' | 'selectedStageId'>;

/** An opaque view, drawn at its true resolution and scaled down into the scene's metres. */
export const GroundsTile = memo(function GroundsTileContent({
  scene,
  route,
  selectedStageId,
  ...tile
}: GroundsTileProps): ReactElement {
  const theme = useTheme();
  const palette = getMapPalette(theme);
  const {scale} = tile;
  const sizeM = getBoxSize(tile);
  const centre = getBoxCentre(tile);
  const width = Math.round(sizeM.width * scale);
  const height = Math.round(sizeM.height * scale);
  const tileStyle = {
    left: -width / 2,
    top: -height / 2,
    width,
    height,
    backgroundColor: getBackdropColor(theme, scene),
    transform: [
      {translateX: centre.x},
      {translateY: centre.y},
      {scale: 1 / scale},
    ],
  };
  const areas = scene.areas.filter(area => isInTile(area, tile));
  const paths = scene.paths.filter(path => isInTile(path, tile));
  const stages = scene.stages.filter(stage => isInTile(stage, tile));
  // An empty SVG would still take a whole bitmap on Android.
  const hasShapes =
    areas.length + paths.length + stages.length > 0 || route !== null;

  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      {hasShapes && (
        <Svg
          width={width}
          height={height}
          viewBox={`${tile.minX} ${tile.minY} ${sizeM.width} ${sizeM.height}`}
          strokeLinecap="round"
          strokeLinejoin="round">
          {areas.map(area => (
            <AreaPaths key={area.id} area={area} {...tile} />
          ))}
          {paths.length > 0 && (
            <OutlinedLine
              pathData={paths.map(formatLine).join('')}
              color={palette.path}
              widthM={Math.min(
                MAX_PATH_WIDTH / scale,
                Math.max(MIN_PATH_WIDTH / scale, PATH_WIDTH_M),
              )}
              outlineColor={palette.pathOutline}
              outlineWidthM={1 / scale}
            />
          )}
          <StagePaths
            stages={stages}
            scale={scale}
            selectedStageId={selectedStageId}
          />
          {route && (
            <OutlinedLine
              pathData={formatLine(route)}
              color={theme.colors.accent}
              widthM={ROUTE_WIDTH / scale}
              outlineColor={theme.colors.background}
              outlineWidthM={ROUTE_OUTLINE_WIDTH / scale}
              isDotted={route.isEstimate}
            />
          )}
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {position: 'absolute', pointerEvents: 'none'},
});
