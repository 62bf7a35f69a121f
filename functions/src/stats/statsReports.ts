import type {DocumentReference} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/v2/https';

import {type Festival, festivalSchema} from '../../../domain/festival/schemas';
import {listEarnedBadgeKinds} from '../../../domain/stats/badgeRules';
import {
  type Badge,
  type BadgeKind,
  badgeSchema,
  type Stats,
  statsSchema,
  type StatsTotals,
} from '../../../domain/stats/schemas';
import {EMPTY_TOTALS, mergeTotals} from '../../../domain/stats/totals';
import {requireCaller} from '../account/users';
import {
  type CallContext,
  runTransaction,
  type ServerContext,
  type TransactionContext,
} from '../context';
import {readDocument} from '../documents';
import {clampTotals} from './reportedTotals';

interface StatsReport {
  festivalId: string;
  totals: StatsTotals;
}

async function requireFestival(
  {firestore}: ServerContext,
  festivalId: string,
): Promise<Festival> {
  const snapshot = await firestore
    .collection('festivals')
    .doc(festivalId)
    .get();
  if (!snapshot.exists) {
    throw new HttpsError(
      'failed-precondition',
      `festivalId ${festivalId} is not published`,
    );
  }
  return festivalSchema.parse(snapshot.data());
}

async function filterPublishedStageIds(
  {firestore}: ServerContext,
  festivalId: string,
  stageIds: string[],
): Promise<string[]> {
  const stages = await Promise.all(
    stageIds.map(stageId =>
      firestore.doc(`stages/${festivalId}_${stageId}`).get(),
    ),
  );
  return stageIds.filter((_stageId, index) => stages[index]?.exists);
}

/** Stores the earned badges that are missing, and resolves to all earned badges. */
async function awardBadges(
  context: TransactionContext,
  stats: Stats,
  readerUids: string[],
): Promise<Badge[]> {
  const {uid, festivalId} = stats;
  const getBadgeRef = (kind: BadgeKind): DocumentReference =>
    context.firestore.doc(`badges/${uid}_${festivalId}_${kind}`);

  const storedBadges: Badge[] = [];
  const newBadges: Badge[] = [];
  for (const kind of listEarnedBadgeKinds(stats)) {
    const badge = await readDocument(context, getBadgeRef(kind), badgeSchema);
    if (badge) {
      storedBadges.push(badge);
    } else {
      newBadges.push({uid, festivalId, kind, awardedAt: context.nowMs});
    }
  }
  for (const badge of newBadges) {
    context.transaction.create(getBadgeRef(badge.kind), {...badge, readerUids});
  }
  return [...storedBadges, ...newBadges];
}

export async function reportStats(
  call: CallContext,
  {festivalId, totals}: StatsReport,
): Promise<{stats: Stats; badges: Badge[]}> {
  const {firestore, uid, nowMs} = call;
  const festival = await requireFestival(call, festivalId);
  const reportedTotals = clampTotals(totals, festival, nowMs);
  const statsRef = firestore.doc(`stats/${uid}_${festivalId}`);

  return runTransaction(call, async context => {
    const {friendUids} = await requireCaller(context, uid);
    const storedTotals =
      (await readDocument(context, statsRef, statsSchema)) ?? EMPTY_TOTALS;
    const newStageIds = await filterPublishedStageIds(
      context,
      festivalId,
      reportedTotals.stagesVisited.filter(
        stageId => !storedTotals.stagesVisited.includes(stageId),
      ),
    );
    const stats: Stats = {
      ...mergeTotals(storedTotals, {
        ...reportedTotals,
        stagesVisited: newStageIds,
      }),
      uid,
      festivalId,
      updatedAt: nowMs,
    };
    const badges = await awardBadges(context, stats, friendUids);
    context.transaction.set(statsRef, {...stats, readerUids: friendUids});
    return {stats, badges};
  });
}
