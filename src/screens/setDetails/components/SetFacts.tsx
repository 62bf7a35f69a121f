import type {ReactElement} from 'react';

import type {LineupEntry} from '../../../../domain/festival/lineupEntry';
import {isInsidePolygon} from '../../../../domain/geo/coordinates';
import {
  describeSetMove,
  describeStageLocation,
  formatDayAndTimeRange,
  formatSetDate,
} from '../../../../domain/lineup/setText';
import {joinDetails} from '../../../../domain/text/textFormat';
import {formatDuration} from '../../../../domain/time/timeFormat';
import {roundToMinutes} from '../../../../domain/time/units';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {useWalkTo} from '../../../hooks/useWalkTo';
import {selectOwnPosition} from '../../../state/location/selectors';
import {useTheme} from '../../../theme/useTheme';

interface SetFactsProps {
  entry: LineupEntry;
}

/** When and where the set plays. */
export function SetFacts({entry: {set, stage}}: SetFactsProps): ReactElement {
  const {colors} = useTheme();
  const pack = useFestivalPack();
  const walk = useWalkTo(stage.centroid);
  const position = useAppSelector(selectOwnPosition);
  const isUserAtStage =
    position !== null && isInsidePolygon(position, stage.polygon);
  const moveText = describeSetMove(pack, set);
  return (
    <RowGroup>
      <ListRow
        icon="clock-outline"
        title={formatDayAndTimeRange(pack.festival, set, 'long')}
        subtitle={joinDetails([
          formatSetDate(pack.festival, set),
          formatDuration(roundToMinutes(set.end - set.start)),
          'festival time',
        ])}
      />
      <ListRow
        icon="map-marker-outline"
        title={stage.name}
        subtitle={describeStageLocation(stage, walk, isUserAtStage)}
      />
      {moveText !== null && (
        <ListRow icon="update" title={moveText} color={colors.warning} />
      )}
    </RowGroup>
  );
}
