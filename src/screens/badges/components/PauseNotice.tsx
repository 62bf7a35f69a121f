import type {ReactElement} from 'react';

import {Card} from '../../../components/Card';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {PermissionNotice} from '../../../components/PermissionNotice';
import {useAppSelector} from '../../../hooks/store';
import {
  type PauseReason,
  selectPauseReason,
} from '../../../state/stats/selectors';

const NOTICES: Record<Exclude<PauseReason, 'noPermission'>, ListRowProps> = {
  noGrounds: {
    icon: 'map-marker-off-outline',
    title: 'No map yet',
    subtitle: 'Counting starts once this festival’s map is published.',
  },
  upcoming: {
    icon: 'calendar-clock-outline',
    title: 'Counting starts on day one',
    subtitle: 'Only your time on the grounds counts.',
  },
  ended: {
    icon: 'flag-checkered',
    title: 'Final scores',
    subtitle: 'The festival is over, so counting has stopped.',
  },
  lowBattery: {
    icon: 'battery-alert-variant-outline',
    title: 'Paused to save battery',
    subtitle: 'Counting carries on above 10%.',
  },
  inaccurate: {
    icon: 'crosshairs-question',
    title: 'Location too rough to count',
    subtitle: 'Open sky or Normal battery mode will help.',
  },
  outsideGrounds: {
    icon: 'map-marker-distance',
    title: 'You’re off the grounds',
    subtitle: 'Counting carries on when you’re back inside.',
  },
  sharingOff: {
    icon: 'eye-off-outline',
    title: 'Sharing is off',
    subtitle:
      'Friends don’t get your new totals, and they only grow while Pennant is open.',
  },
};

export function PauseNotice(): ReactElement | null {
  const reason = useAppSelector(selectPauseReason);
  if (reason === null) {
    return null;
  }
  if (reason === 'noPermission') {
    return (
      <PermissionNotice
        kind="location"
        title="Badges need your location"
        reason="It’s how stages and distance are counted."
      />
    );
  }
  return (
    <Card>
      <ListRow {...NOTICES[reason]} />
    </Card>
  );
}
