import type {ReactElement} from 'react';

import {ListRow} from '../../../components/ListRow';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {StateMessage} from '../../../components/StateMessage';
import {useAppSelector} from '../../../hooks/store';
import {selectPlan} from '../../../state/favourites/selectors';

interface TimelineViewProps {
  date: string;
  onBrowseLineup(): void;
}

export function TimelineView({
  date,
  onBrowseLineup,
}: TimelineViewProps): ReactElement {
  const entries = useAppSelector(selectPlan).entries.filter(
    entry => entry.date === date,
  );
  if (entries.length === 0) {
    return (
      <StateMessage
        icon="star-outline"
        title="Nothing planned yet"
        message="Star acts to build your day."
        action={{label: 'Browse the lineup', onPress: onBrowseLineup}}
      />
    );
  }
  return (
    <ScreenScrollView>
      {entries.map(({set, artist, stage}) => (
        <ListRow key={set.id} title={artist.name} subtitle={stage.name} />
      ))}
    </ScreenScrollView>
  );
}
