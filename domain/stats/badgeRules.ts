import {type BadgeKind, badgeKindSchema, type StatsTotals} from './schemas';

/** In the unit of `getBadgeMetric`: stages, metres, minutes. */
export const BADGE_THRESHOLDS: Record<BadgeKind, number> = {
  explorer: 5,
  marathon: 10_000,
  mainstage_devotee: 180,
};

export function getBadgeMetric(kind: BadgeKind, totals: StatsTotals): number {
  switch (kind) {
    case 'explorer':
      return totals.stagesVisited.length;
    case 'marathon':
      return totals.distanceM;
    case 'mainstage_devotee':
      return totals.mainStageMinutes;
  }
}

export function listEarnedBadgeKinds(totals: StatsTotals): BadgeKind[] {
  return badgeKindSchema.options.filter(
    kind => getBadgeMetric(kind, totals) >= BADGE_THRESHOLDS[kind],
  );
}
