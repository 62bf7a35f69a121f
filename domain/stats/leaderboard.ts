import {getBadgeMetric} from './badgeRules';
import type {BadgeKind, StatsTotals} from './schemas';

/** Distances are shown to 0.1 km, and two that read the same share a rank. */
const DISTANCE_RESOLUTION_M = 100;

export interface Competitor {
  /** Null for the phone's own user. */
  uid: string | null;
  displayName: string;
  totals: StatsTotals;
}

export interface LeaderboardEntry extends Competitor {
  rank: number;
  value: number;
  fractionOfBest: number;
}

function getRankedValue(kind: BadgeKind, totals: StatsTotals): number {
  const value = getBadgeMetric(kind, totals);
  return kind === 'marathon' ? value - (value % DISTANCE_RESOLUTION_M) : value;
}

/** Best first, by the metric of the badge `kind`. Ties share a rank: 1, 1, 3. */
export function rankCompetitors(
  competitors: readonly Competitor[],
  kind: BadgeKind,
): LeaderboardEntry[] {
  const scored = competitors
    .map(competitor => ({
      ...competitor,
      value: getRankedValue(kind, competitor.totals),
    }))
    .sort((first, second) => second.value - first.value);
  const bestValue = Math.max(1, ...scored.map(({value}) => value));
  return scored.map(entry => ({
    ...entry,
    rank: 1 + scored.findIndex(({value}) => value === entry.value),
    fractionOfBest: entry.value / bestValue,
  }));
}

/** The first `count` entries, followed by the user's own when it ranks lower. */
export function listLeadingEntries(
  entries: readonly LeaderboardEntry[],
  count: number,
): LeaderboardEntry[] {
  return entries.filter((entry, index) => index < count || entry.uid === null);
}
