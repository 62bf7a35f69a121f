import {
  BADGE_THRESHOLDS,
  getBadgeMetric,
} from '../../../domain/stats/badgeRules';
import {
  BADGE_NAMES,
  formatBadgeProgress,
} from '../../../domain/stats/badgeText';
import type {BadgeKind} from '../../../domain/stats/schemas';
import {formatWeekday} from '../../../domain/time/timeFormat';
import type {IconName} from '../../components/Icon';
import {useAppSelector} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {selectOwnStats, selectOwnTotals} from '../../state/stats/selectors';
import {useTheme} from '../../theme/useTheme';

export interface BadgeViewModel {
  name: string;
  goal: string;
  icon: IconName;
  color: string;
  value: number;
  /** From 0 to 1. */
  progress: number;
  isEarned: boolean;
  /** "Earned Sat" or "7.4 of 10 km" */
  statusText: string;
}

export function useBadge(kind: BadgeKind): BadgeViewModel {
  const {colors, getCategoricalColor} = useTheme();
  const {festival} = useFestivalPack();
  const value = useAppSelector(state =>
    getBadgeMetric(kind, selectOwnTotals(state)),
  );
  const earnedAt = useAppSelector(
    state => selectOwnStats(state).earnedAtByKind[kind],
  );
  const definitions = {
    explorer: {
      icon: 'compass',
      color: colors.favourite,
      goal: 'Visit 5 different stages',
    },
    marathon: {
      icon: 'shoe-sneaker',
      color: getCategoricalColor(2),
      goal: 'Walk 10 km on the grounds',
    },
    mainstage_devotee: {
      icon: 'crown',
      color: getCategoricalColor(0),
      goal: 'Spend 3 hours at the main stage',
    },
  } as const;
  return {
    ...definitions[kind],
    name: BADGE_NAMES[kind],
    value,
    progress: Math.min(1, value / BADGE_THRESHOLDS[kind]),
    isEarned: earnedAt !== undefined,
    statusText:
      earnedAt === undefined
        ? formatBadgeProgress(kind, value)
        : `Earned ${formatWeekday(festival, earnedAt)}`,
  };
}
