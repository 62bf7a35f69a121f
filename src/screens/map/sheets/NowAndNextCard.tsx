import type {ReactElement} from 'react';

import type {StageStatus} from '../../../../domain/map/stageStatus';
import {formatDateRange} from '../../../../domain/time/timeFormat';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {StageSetRow} from './StageSetRow';

interface NowAndNextCardProps {
  status: StageStatus;
}

export function NowAndNextCard({
  status: {isLive, now, next},
}: NowAndNextCardProps): ReactElement {
  const {name, startDate, endDate} = useFestivalPack().festival;
  if (!isLive) {
    return (
      <RowGroup>
        <ListRow
          icon="calendar-blank-outline"
          title="Not live"
          subtitle={`${name} · ${formatDateRange(startDate, endDate)}`}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {now ? (
        <StageSetRow entry={now} isPlaying />
      ) : (
        <ListRow
          icon="music-off"
          title="Nothing on right now"
          subtitle={next ? null : 'This stage has no more sets.'}
        />
      )}
      {next && <StageSetRow entry={next} isPlaying={false} />}
    </RowGroup>
  );
}
