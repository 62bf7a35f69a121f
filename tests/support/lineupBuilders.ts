import {
  createLineupIndex,
  getLineupEntry,
} from '../../domain/festival/lineupEntry';
import type {FestivalPack} from '../../domain/festival/schemas';
import {MINUTE_MS} from '../../domain/time/units';
import {
  buildArtist,
  buildFestivalPack,
  buildLineupSet,
  buildStage,
  parseTime,
} from './festivalBuilders';

export const FRIDAY = '2027-06-25';
export const SATURDAY = '2027-06-26';
export const SUNDAY = '2027-06-27';

/**
 * A festival from rows of `{name, time?, date?, stage?, genres?, streamingUrl?}` and any set field.
 * Ids equal names, and stages are ordered by first appearance, biggest first.
 */
export function buildLineupPack(rows, overrides: Partial<FestivalPack> = {}) {
  const stagesById = new Map();
  const artistsById = new Map();
  const sets = rows.map(
    ({
      name,
      time = '20:00-21:00',
      date = SATURDAY,
      stage = 'Meridian',
      genres = [],
      streamingUrl = null,
      ...setFields
    }) => {
      if (!stagesById.has(stage)) {
        const capacity = 40_000 - stagesById.size * 100;
        stagesById.set(stage, buildStage({id: stage, name: stage, capacity}));
      }
      if (!artistsById.has(name)) {
        artistsById.set(
          name,
          buildArtist({id: name, name, genres, streamingUrl}),
        );
      }
      const [start, end] = time.split('-').map(text => parseTime(text, date));
      return buildLineupSet({
        id: name,
        artistId: name,
        stageId: stage,
        start,
        end,
        ...setFields,
      });
    },
  );
  return buildFestivalPack({
    stages: [...stagesById.values()],
    artists: [...artistsById.values()],
    sets,
    ...overrides,
  });
}

export function buildLineupEntries(rows, overrides = {}) {
  const pack = buildLineupPack(rows, overrides);
  const index = createLineupIndex(pack);
  return pack.sets.map(set => getLineupEntry(index, set));
}

/** A Saturday of 1,200 half-hour sets from 12:00 on 50 stages. "Act 3-14" is the 15th set on Stage 3. */
export function buildBusyDayPack() {
  return buildLineupPack(
    Array.from({length: 1200}, (_, index) => {
      const stageIndex = index % 50;
      const slotIndex = Math.floor(index / 50);
      const start = parseTime('12:00') + slotIndex * 30 * MINUTE_MS;
      return {
        name: `Act ${stageIndex}-${slotIndex}`,
        stage: `Stage ${stageIndex}`,
        start,
        end: start + 30 * MINUTE_MS,
      };
    }),
  );
}
