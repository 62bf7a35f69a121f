import {formatCount} from '../text/textFormat';
import {formatDuration} from '../time/timeFormat';
import {BADGE_THRESHOLDS} from './badgeRules';
import type {BadgeKind} from './schemas';

export const BADGE_NAMES: Record<BadgeKind, string> = {
  explorer: 'Explorer',
  marathon: 'Marathon',
  mainstage_devotee: 'Mainstage devotee',
};

/** Rounds down, so that 9,960 m does not read as the 10 km that earn the badge. */
function formatKilometres(distanceM: number): string {
  return (Math.floor(distanceM / 100) / 10).toFixed(1);
}

/** "3 stages", "7.4 km", "1 h 35 min" */
export function formatMetric(kind: BadgeKind, value: number): string {
  switch (kind) {
    case 'explorer':
      return formatCount(value, 'stage');
    case 'marathon':
      return `${formatKilometres(value)} km`;
    case 'mainstage_devotee':
      return formatDuration(value);
  }
}

/** "3 of 5 stages", "7.4 of 10 km", "95 of 180 min" */
export function formatBadgeProgress(kind: BadgeKind, value: number): string {
  const threshold = BADGE_THRESHOLDS[kind];
  switch (kind) {
    case 'explorer':
      return `${value} of ${threshold} stages`;
    case 'marathon':
      return `${formatKilometres(value)} of ${threshold / 1000} km`;
    case 'mainstage_devotee':
      return `${value} of ${threshold} min`;
  }
}
