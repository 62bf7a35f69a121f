import {sortRecords} from '../../domain/festival/recordOrder';
import type {
  Artist,
  Festival,
  FestivalPack,
  LineupSet,
  Stage,
} from '../../domain/festival/schemas';
import {DAY_MS} from '../../domain/time/units';
import {listUtcOffsets} from '../../domain/time/utcOffsets';

const ORIGIN = {lat: 52, lng: -2};
const METRES_PER_DEGREE = 111_195;
const LONDON_UTC_OFFSETS = listUtcOffsets('Europe/London', '2027-06-25');

/** Epoch milliseconds of a clock time on a programme date of `buildFestival()`; Saturday by default. */
export function parseTime(clockTime: string, date = '2027-06-26') {
  const timeMs = Date.parse(`${date}T${clockTime}+01:00`);
  return clockTime < '06:00' ? timeMs + DAY_MS : timeMs;
}

/** A point at an offset in metres from the centre of the grounds. */
export function buildPoint(eastM: number, northM: number) {
  const longitudeScale = Math.cos((ORIGIN.lat * Math.PI) / 180);
  return {
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
    lng: ORIGIN.lng + eastM / (METRES_PER_DEGREE * longitudeScale),
  };
}

export function buildSquare(eastM: number, northM: number, sideM: number) {
  const halfM = sideM / 2;
  return [
    buildPoint(eastM - halfM, northM - halfM),
    buildPoint(eastM + halfM, northM - halfM),
    buildPoint(eastM + halfM, northM + halfM),
    buildPoint(eastM - halfM, northM + halfM),
  ];
}

export function buildFestival(overrides: Partial<Festival> = {}): Festival {
  const northEast = buildPoint(1000, 1000);
  const southWest = buildPoint(-1000, -1000);
  return {
    id: 'harrowfield',
    name: 'Harrowfield',
    timezone: 'Europe/London',
    utcOffsets: LONDON_UTC_OFFSETS,
    startDate: '2027-06-25',
    endDate: '2027-06-27',
    dayStartHour: 6,
    bounds: {
      n: northEast.lat,
      s: southWest.lat,
      e: northEast.lng,
      w: southWest.lng,
    },
    createdAt: Date.parse('2027-01-01'),
    lineupVersion: 1,
    minimumDeltaVersion: 1,
    snapshotChunkIds: [],
    recordCounts: {
      stages: 0,
      artists: 0,
      sets: 0,
      pathNodes: 0,
      pathEdges: 0,
      facilities: 0,
      areas: 0,
    },
    ...overrides,
  };
}

export function buildStage(overrides: Partial<Stage> = {}): Stage {
  return {
    id: 'meridian',
    name: 'Meridian',
    capacity: 40_000,
    polygon: buildSquare(0, 0, 100),
    centroid: buildPoint(0, 0),
    isMainStage: false,
    walkingDistancesM: {},
    ...overrides,
  };
}

export function buildArtist(overrides: Partial<Artist> = {}): Artist {
  return {
    id: 'velvet-harbour',
    name: 'Velvet Harbour',
    genres: [],
    streamingUrl: null,
    ...overrides,
  };
}

export function buildLineupSet(overrides: Partial<LineupSet> = {}): LineupSet {
  const fields = {
    artistId: 'velvet-harbour',
    stageId: 'meridian',
    start: parseTime('20:00'),
    end: parseTime('21:00'),
    status: 'scheduled' as const,
    ...overrides,
  };
  return {id: `${fields.artistId}-${fields.start}-${fields.end}`, ...fields};
}

/** By default: the main stage Meridian, Foundry 430 m away, and two sets that clash by 30 minutes. */
export function buildFestivalPack(
  overrides: Partial<FestivalPack> = {},
): FestivalPack {
  const records = sortRecords({
    stages: [
      buildStage({isMainStage: true, walkingDistancesM: {foundry: 430}}),
      buildStage({
        id: 'foundry',
        name: 'Foundry',
        capacity: 18_000,
        polygon: buildSquare(360, 0, 80),
        centroid: buildPoint(360, 0),
        walkingDistancesM: {meridian: 430},
      }),
    ],
    artists: [
      buildArtist({genres: ['Indie']}),
      buildArtist({id: 'odd-hours', name: 'Odd Hours', genres: ['Techno']}),
    ],
    sets: [
      buildLineupSet({id: 'velvet-harbour-set'}),
      buildLineupSet({
        id: 'odd-hours-set',
        artistId: 'odd-hours',
        stageId: 'foundry',
        start: parseTime('20:30'),
        end: parseTime('21:30'),
      }),
    ],
    pathNodes: [],
    pathEdges: [],
    facilities: [],
    areas: [],
    ...overrides,
  });
  const recordCounts = Object.fromEntries(
    Object.entries(records).map(([collection, items]) => [
      collection,
      items.length,
    ]),
  ) as Festival['recordCounts'];
  return {
    festival: {...(overrides.festival ?? buildFestival()), recordCounts},
    ...records,
  };
}
