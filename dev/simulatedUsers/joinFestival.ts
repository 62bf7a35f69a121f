import type {FestivalPack} from '../../domain/festival/schemas';
import {getStartPoint} from '../fakes/fakeWalking';
import {getRandomStagePoint} from './movement';
import {incrementRevision, type SimulatedUser} from './simulatedUser';
import {reportStats, uploadFix} from './uploads';

const FAVOURITE_STAGE_COUNT = 4;
const MAX_FAVOURITE_COUNT = 100;

function buildFavourites(
  {sets, stages}: FestivalPack,
  stride: number,
): Record<string, number> {
  const stageIds = stages.slice(0, FAVOURITE_STAGE_COUNT).map(({id}) => id);
  const favouriteSets = sets
    .filter(({stageId}) => stageIds.includes(stageId))
    .filter((_set, index) => index % stride === 0)
    .slice(0, MAX_FAVOURITE_COUNT);
  return Object.fromEntries(favouriteSets.map(({id}) => [id, Date.now()]));
}

async function sharePlan(
  user: SimulatedUser,
  pack: FestivalPack,
): Promise<void> {
  const festivalId = pack.festival.id;
  // The rules refuse a festival that is published only in another project.
  if (await user.backend.festivalCatalog.getFestival(festivalId)) {
    await user.backend.favourites.uploadFavourites(user.account, {
      uid: user.account.uid,
      festivalId,
      addedAtBySetId: buildFavourites(pack, user.persona.favouriteStride),
      isShared: true,
      revision: incrementRevision(user),
    });
  }
}

/** Moves `user` to the grounds of `pack`, with sharing on and a shared plan. */
export async function joinFestival(
  user: SimulatedUser,
  pack: FestivalPack,
): Promise<void> {
  const {uid} = user.account;
  const {displayName, initialStats} = user.persona;
  const {stageCount, ...initialTotals} = initialStats;
  const festivalId = pack.festival.id;

  await user.backend.account.uploadProfile(
    uid,
    {displayName, festivalId, sharing: true, pushEndpoint: null},
    incrementRevision(user),
  );

  user.pack = pack;
  user.position = getRandomStagePoint(pack) ?? getStartPoint(pack);
  user.remainingPositions = [];
  user.totals = {
    ...initialTotals,
    stagesVisited: pack.stages.slice(0, stageCount).map(({id}) => id),
  };
  await uploadFix(user);
  await sharePlan(user, pack);
  await reportStats(user);
}
