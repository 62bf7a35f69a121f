import type {ReactElement} from 'react';

import {joinDetails} from '../../../../domain/text/textFormat';
import {formatClockTime} from '../../../../domain/time/timeFormat';
import type {Visit} from '../../../../domain/timeline/planModel';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useSetActions} from '../../../components/sets/useSetActions';
import {useFestivalPack} from '../../../hooks/useFestivalPack';

interface LaterVisitCardProps {
  visit: Visit;
  isReturn: boolean;
}

export function LaterVisitCard({
  visit,
  isReturn,
}: LaterVisitCardProps): ReactElement {
  const {set, artist, stage} = visit.entry;
  const {festival} = useFestivalPack();
  const {openDetails} = useSetActions(set.id);
  return (
    <Card>
      <ListRow
        title={`${isReturn ? 'Back' : 'On'} to ${artist.name}`}
        subtitle={joinDetails([
          stage.name,
          `until ${formatClockTime(festival, visit.end)}`,
        ])}
        onPress={openDetails}
      />
    </Card>
  );
}
