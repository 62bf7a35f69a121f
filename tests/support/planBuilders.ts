import {createLineupIndex} from '../../domain/festival/lineupEntry';
import type {LineupSet} from '../../domain/festival/schemas';
import {formatTimeRange} from '../../domain/time/timeFormat';
import {listClashOptions} from '../../domain/timeline/clashOptions';
import type {ClashChoice} from '../../domain/timeline/clashResolution';
import {buildPlan, listDatedEntries} from '../../domain/timeline/plan';
import type {Plan} from '../../domain/timeline/planModel';
import {isReachable} from '../../domain/timeline/visits';
import {
  buildArtist,
  buildFestival,
  buildFestivalPack,
  buildLineupSet,
  buildPoint,
  buildStage,
  parseTime,
} from './festivalBuilders';

/**
 * Walks: Meridian to Foundry 8 min, Meridian to Glade 6 min, Foundry to Glade 11 min. No path
 * reaches Island, 10 min from Meridian in a straight line. Roaming has no location.
 */
const STAGES = [
  buildStage({walkingDistancesM: {foundry: 570, glade: 430}}),
  buildStage({
    id: 'foundry',
    name: 'Foundry',
    capacity: 18_000,
    walkingDistancesM: {meridian: 570, glade: 790},
  }),
  buildStage({
    id: 'glade',
    name: 'Glade',
    capacity: 9000,
    walkingDistancesM: {meridian: 430, foundry: 790},
  }),
  buildStage({
    id: 'island',
    name: 'Island',
    capacity: 500,
    centroid: buildPoint(700, 0),
  }),
  buildStage({
    id: 'roaming',
    name: 'Roaming',
    capacity: null,
    centroid: null,
    polygon: [],
  }),
];

/** `name` is the id of the set and of its artist. `times` is like '20:00-21:00', on Saturday. */
export function buildNamedSet(
  name: string,
  times: string,
  stageId = 'meridian',
  overrides: Partial<LineupSet> = {},
) {
  const [start, end] = times.split('-').map(time => parseTime(time));
  return buildLineupSet({
    id: name,
    artistId: name,
    stageId,
    start,
    end,
    ...overrides,
  });
}

export function buildPackOfSets(
  sets: LineupSet[],
  genresByArtistId: Record<string, string[]> = {},
) {
  const artists = [...new Set(sets.map(set => set.artistId))].map(id =>
    buildArtist({id, name: id, genres: genresByArtistId[id] ?? []}),
  );
  return buildFestivalPack({stages: STAGES, artists, sets});
}

export function buildPlanEntries(sets: LineupSet[]) {
  const pack = buildPackOfSets(sets);
  const index = createLineupIndex(pack);
  return listDatedEntries(pack.festival, index, pack.sets);
}

/** Takes `sets` as the favourites, then saves each choice in order. A clash id is like 'A/B'. */
export function buildTestPlan(
  sets: LineupSet[],
  choicesByClashId: Record<string, ClashChoice> = {},
) {
  let plan = buildPlan(buildPlanEntries(sets), []);
  for (const [clashId, choice] of Object.entries(choicesByClashId)) {
    const clash = plan.clashes.find(({id}) => id === clashId);
    const option = listClashOptions(plan, clash).find(
      item => item.choice === choice,
    );
    plan = buildPlan(plan.entries, option.resolutions);
  }
  return plan;
}

/** Like ['A 20:00–20:41', 'B 20:49–21:30']. */
export function formatVisits({visits}: Plan) {
  return visits
    .filter(isReachable)
    .map(
      ({entry, arrivalTime, end}) =>
        `${entry.set.id} ${formatTimeRange(buildFestival(), {start: arrivalTime, end})}`,
    );
}
