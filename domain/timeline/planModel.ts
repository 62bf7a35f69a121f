import type {LineupEntry} from '../festival/lineupEntry';
import type {Walk} from '../geo/walking';
import type {TimeInterval} from '../time/units';
import type {ClashResolution} from './clashResolution';

/** What a user's favourites and resolutions mean for the whole festival. Lists are in time order. */
export interface Plan {
  /** Includes cancelled sets. */
  entries: PlanEntry[];
  clashes: PlanClash[];
  visits: Visit[];
  /** The resolutions that still apply, newest first. */
  resolutions: ClashResolution[];
}

export interface DatedEntry extends LineupEntry {
  /** The programme date on which the set starts. */
  date: string;
}

export interface PlanEntry extends DatedEntry {
  clashes: PlanClash[];
  /** Empty for a cancelled or skipped set. */
  visits: Visit[];
}

export interface PlanClash {
  id: string;
  first: PlanEntry;
  second: PlanEntry;
  overlapMinutes: number;
  overlapEnd: number;
  resolution: ClashResolution | null;
  /** True while visits of the two sets overlap. Resolving other clashes can also end that. */
  isUnresolved: boolean;
  /** True when a set has moved since the user resolved this clash. */
  isReopened: boolean;
}

/** One continuous stay at a set. A set that the user leaves and returns to has several. */
export interface Visit extends TimeInterval {
  entry: PlanEntry;
  /** Later than `start` after a walk that does not fit; `end` when the visit is over by then. */
  arrivalTime: number;
  /** Null for the first visit of a day. */
  transfer: Transfer | null;
}

export interface Transfer {
  origin: Visit;
  /** Null when either stage has no location. */
  walk: Walk | null;
  /** Negative when the user arrives late. */
  slackMinutes: number;
}
