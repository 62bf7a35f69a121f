import {type ReactElement, useDeferredValue} from 'react';

import {PermissionNotice} from '../../../components/PermissionNotice';
import {useAppSelector} from '../../../hooks/store';
import {selectHasUpcomingReminders} from '../../../state/favourites/reminders';
import {selectNextVisit} from '../../../state/favourites/timelineSelectors';
import {TimelineToolbar} from './TimelineToolbar';
import {UpNextCard} from './UpNextCard';

interface TimelineHeaderProps {
  date: string;
  onDecideClashes(): void;
}

export function TimelineHeader({
  date,
  onDecideClashes,
}: TimelineHeaderProps): ReactElement {
  const nextVisit = useDeferredValue(
    useAppSelector(state => selectNextVisit(state, date)),
  );
  const hasUpcomingReminders = useAppSelector(selectHasUpcomingReminders);
  return (
    <>
      {nextVisit && <UpNextCard visit={nextVisit} />}
      {hasUpcomingReminders && (
        <PermissionNotice
          kind="notifications"
          title="Get reminders"
          reason="Know when it’s time to leave."
        />
      )}
      <TimelineToolbar date={date} onDecideClashes={onDecideClashes} />
    </>
  );
}
