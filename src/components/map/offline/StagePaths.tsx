import {memo, type ReactElement} from 'react';
import {Path} from 'react-native-svg';

import type {StageShape} from '../../../../domain/map/scene';
import {getMapPalette} from '../../../theme/mapPalette';
import {useTheme} from '../../../theme/useTheme';
import {getStageStyle} from '../shapeStyles';
import {formatPolygon} from './svgPaths';

const GLOW_WIDTH_FACTOR = 5;

interface StagePathsProps {
  stage: StageShape;
  scale: number;
  isSelected: boolean;
}

/** The first path hides the trees and paths under the stage's translucent fill. */
export const StagePaths = memo(function StagePathsContent({
  stage,
  scale,
  isSelected,
}: StagePathsProps): ReactElement {
  const theme = useTheme();
  const {fillColor, strokeColor, strokeWidth} = getStageStyle(
    theme,
    stage.rank,
    isSelected,
  );
  const pathData = formatPolygon(stage);
  return (
    <>
      <Path
        d={pathData}
        fill={getMapPalette(theme).stageFloor}
        stroke={theme.getTintStyle(strokeColor).backgroundColor}
        strokeWidth={(GLOW_WIDTH_FACTOR * strokeWidth) / scale}
      />
      <Path
        d={pathData}
        fill={fillColor}
        stroke={strokeColor}
        strokeWidth={strokeWidth / scale}
      />
    </>
  );
});
