import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';

import {groupByKey} from '../../../../domain/collections';
import type {StageShape} from '../../../../domain/map/scene';
import {getMapPalette} from '../../../theme/mapPalette';
import {useTheme} from '../../../theme/useTheme';
import {getStageStyle} from '../shapeStyles';
import {formatPolygon} from './svgPaths';

const GLOW_WIDTH_FACTOR = 5;

interface StageGroupProps {
  stages: readonly StageShape[];
  scale: number;
  color: string;
  isSelected: boolean;
}

/** The first path hides the trees and paths under the translucent fill. */
function StageGroup({
  stages,
  scale,
  color,
  isSelected,
}: StageGroupProps): ReactElement {
  const theme = useTheme();
  const {fillColor, strokeColor, strokeWidth} = getStageStyle(
    color,
    isSelected,
  );
  const pathData = stages.map(formatPolygon).join('');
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
}

interface StagePathsProps {
  stages: readonly StageShape[];
  scale: number;
  selectedStageId: string | null;
}

/** Each `Path` is a native view, so the stages of one colour share theirs. */
export function StagePaths({
  stages,
  scale,
  selectedStageId,
}: StagePathsProps): ReactElement {
  const {getCategoricalColor} = useTheme();
  const selectedStage = stages.find(({id}) => id === selectedStageId);
  const stagesByColor = groupByKey(
    stages.filter(stage => stage !== selectedStage),
    stage => getCategoricalColor(stage.rank),
  );
  return (
    <>
      {Array.from(stagesByColor, ([color, group]) => (
        <StageGroup
          key={color}
          stages={group}
          scale={scale}
          color={color}
          isSelected={false}
        />
      ))}
      {selectedStage && (
        <StageGroup
          stages={[selectedStage]}
          scale={scale}
          color={getCategoricalColor(selectedStage.rank)}
          isSelected
        />
      )}
    </>
  );
}
