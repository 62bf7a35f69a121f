import {compareTexts} from '../text/textFormat';
import type {FestivalRecords, LineupSet, Stage} from './schemas';

export function compareIds(first: {id: string}, second: {id: string}): number {
  return compareTexts(first.id, second.id);
}

/** Capacity descending; an unknown capacity sorts last. */
export function compareStages(first: Stage, second: Stage): number {
  return (
    (second.capacity ?? -1) - (first.capacity ?? -1) ||
    compareIds(first, second)
  );
}

export function compareSets(first: LineupSet, second: LineupSet): number {
  return (
    first.start - second.start ||
    first.end - second.end ||
    compareIds(first, second)
  );
}

/** The canonical order of published and stored records, so that the app never sorts at launch. */
export function sortRecords(records: FestivalRecords): FestivalRecords {
  return {
    stages: [...records.stages].sort(compareStages),
    artists: [...records.artists].sort(compareIds),
    sets: [...records.sets].sort(compareSets),
    pathNodes: [...records.pathNodes].sort(compareIds),
    pathEdges: [...records.pathEdges].sort(compareIds),
    facilities: [...records.facilities].sort(compareIds),
    areas: [...records.areas].sort(compareIds),
  };
}
