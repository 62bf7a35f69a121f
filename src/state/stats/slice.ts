import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {
  PositionHistory,
  StatsAccumulator,
} from '../../../domain/stats/accumulation';
import {getBadgeMetric} from '../../../domain/stats/badgeRules';
import {
  type Badge,
  type BadgeKind,
  badgeKindSchema,
  type Stats,
  statsSchema,
  statsTotalsSchema,
} from '../../../domain/stats/schemas';
import {EMPTY_TOTALS, mergeTotals} from '../../../domain/stats/totals';
import {accountReplaced} from '../account/slice';
import {serverOffsetMeasured} from '../device/slice';
import {friendsRemoved} from '../friends/slice';
import {
  advanceRevision,
  INITIAL_REVISIONS,
  markRevisionSynced,
  revisionsSchema,
} from '../sync/revision';

const ownStatsSchema = revisionsSchema.extend({
  totals: statsTotalsSchema.extend({mainStageMinutes: z.number()}),
  earnedAtByKind: z.partialRecord(badgeKindSchema, z.number()),
  /** Earned badges that the user has not been shown yet. */
  unseenKinds: z.array(badgeKindSchema),
  /** The capture time of the totals last reported; 0 before the first report. */
  reportedAt: z.number(),
});
export type OwnStats = z.infer<typeof ownStatsSchema>;

export const storedStatsSchema = z.object({
  ownByFestivalId: z.record(z.string(), ownStatsSchema),
  friendStats: z.array(statsSchema),
});

interface StatsState extends z.infer<typeof storedStatsSchema> {
  history: PositionHistory | null;
}

export const INITIAL_OWN_STATS: OwnStats = {
  ...INITIAL_REVISIONS,
  totals: EMPTY_TOTALS,
  earnedAtByKind: {},
  unseenKinds: [],
  reportedAt: 0,
};

const initialState: StatsState = {
  ownByFestivalId: {},
  friendStats: [],
  history: null,
};

function getOrCreateOwnStats(state: StatsState, festivalId: string): OwnStats {
  const ownStats = state.ownByFestivalId[festivalId] ?? {
    ...INITIAL_OWN_STATS,
    earnedAtByKind: {},
    unseenKinds: [],
  };
  state.ownByFestivalId[festivalId] = ownStats;
  return ownStats;
}

const statsSlice = createSlice({
  name: 'stats',
  initialState,
  reducers: {
    positionAccumulated: (
      state,
      {
        payload,
      }: PayloadAction<StatsAccumulator & {festivalId: string; nowMs: number}>,
    ) => {
      const ownStats = getOrCreateOwnStats(state, payload.festivalId);
      const hasIncreased = badgeKindSchema.options.some(
        kind =>
          getBadgeMetric(kind, payload.totals) >
          getBadgeMetric(kind, ownStats.totals),
      );
      state.history = payload.history;
      ownStats.totals = payload.totals;
      if (hasIncreased) {
        advanceRevision(ownStats, payload.nowMs);
      }
    },
    badgeEarned: (
      state,
      {
        payload,
      }: PayloadAction<{festivalId: string; kind: BadgeKind; nowMs: number}>,
    ) => {
      const ownStats = getOrCreateOwnStats(state, payload.festivalId);
      ownStats.earnedAtByKind[payload.kind] = payload.nowMs;
      ownStats.unseenKinds.push(payload.kind);
    },
    badgeSeen: (
      state,
      {payload}: PayloadAction<{festivalId: string; kind: BadgeKind}>,
    ) => {
      const ownStats = getOrCreateOwnStats(state, payload.festivalId);
      ownStats.unseenKinds = ownStats.unseenKinds.filter(
        kind => kind !== payload.kind,
      );
    },
    statsReported: (
      state,
      {
        payload,
      }: PayloadAction<{
        stats: Stats;
        badges: Badge[];
        revision: number;
        reportedAt: number;
      }>,
    ) => {
      const ownStats = getOrCreateOwnStats(state, payload.stats.festivalId);
      markRevisionSynced(ownStats, payload.revision);
      ownStats.reportedAt = payload.reportedAt;
      ownStats.totals = mergeTotals(ownStats.totals, payload.stats);
      for (const {kind, awardedAt} of payload.badges) {
        ownStats.earnedAtByKind[kind] ??= awardedAt;
      }
    },
    friendStatsReceived: (state, action: PayloadAction<Stats[]>) => {
      state.friendStats = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(accountReplaced, state => {
      for (const ownStats of Object.values(state.ownByFestivalId)) {
        ownStats.syncedRevision = 0;
        ownStats.reportedAt = 0;
      }
    });
    // `at` was computed with the previous offset.
    builder.addCase(serverOffsetMeasured, state => {
      state.history = null;
    });
    builder.addCase(friendsRemoved, (state, {payload: uids}) => {
      state.friendStats = state.friendStats.filter(
        ({uid}) => !uids.includes(uid),
      );
    });
  },
});

export const statsReducer = statsSlice.reducer;
export const {
  positionAccumulated,
  badgeEarned,
  badgeSeen,
  statsReported,
  friendStatsReceived,
} = statsSlice.actions;
