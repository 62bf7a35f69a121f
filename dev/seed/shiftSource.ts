import type {FestivalSource} from '../../admin/source/readFestivalSource';
import {MINUTE_MS} from '../../domain/time/units';

/** Moves every instant one way and the UTC offsets the other, so local dates and times stay the same. */
export function shiftSource(
  source: FestivalSource,
  minutes: number,
): FestivalSource {
  const shiftMs = minutes * MINUTE_MS;
  const utcOffsets = source.config.utcOffsets.map(({from, offsetMinutes}) => ({
    from: from + shiftMs,
    offsetMinutes: offsetMinutes - minutes,
  }));
  const entries = source.lineup.entries.map(set => ({
    ...set,
    start: set.start + shiftMs,
    end: set.end + shiftMs,
  }));
  return {
    ...source,
    config: {...source.config, utcOffsets},
    lineup: {...source.lineup, entries},
  };
}
