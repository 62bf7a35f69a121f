import {groupByKey} from '../../domain/collections';
import type {FestivalRecords, Stage} from '../../domain/festival/schemas';
import type {Lineup, SourceEntry} from '../lineup/parseLineup';
import {getNameKey} from '../names';
import {createStageId, findUnusedId} from '../recordIds';
import type {ComparableSet} from './matchRules';
import {getNameSimilarity, MIN_NAME_SIMILARITY} from './nameSimilarity';
import {listPublishedSets} from './publishedSets';

function getPerformanceKey({artistName, start}: ComparableSet): string {
  return `${getNameKey(artistName)} ${start}`;
}

/** True when `entries`, the rows of one new stage, have a similar stage name and are mostly sets of `stage`. */
function isRenamedStage(
  stage: Stage,
  stageSets: readonly ComparableSet[],
  entries: readonly SourceEntry[],
): boolean {
  const newName = entries[0]?.stageName ?? '';
  if (getNameSimilarity(stage.name, newName) < MIN_NAME_SIMILARITY) {
    return false;
  }
  const publishedKeys = new Set(stageSets.map(getPerformanceKey));
  const retainedEntries = entries.filter(entry =>
    publishedKeys.has(getPerformanceKey(entry)),
  );
  return retainedEntries.length > entries.length / 2;
}

/** Maps the id derived from each stage name to the id that the stage is published under. */
function mapStageIds(
  lineup: Lineup,
  published: FestivalRecords,
): Map<string, string> {
  const stageIds = new Map(
    published.stages.map(({id, name}) => [createStageId(name), id]),
  );
  const usedIds = new Set(stageIds.values());
  const entriesByStage = groupByKey(lineup.entries, entry => entry.stageId);
  const setsByStage = groupByKey(
    listPublishedSets(published),
    set => set.stageId,
  );
  let unlistedStages = published.stages.filter(
    ({name}) => !entriesByStage.has(createStageId(name)),
  );
  for (const [derivedId, entries] of entriesByStage) {
    if (stageIds.has(derivedId)) {
      continue;
    }
    const renamedStage = unlistedStages.find(stage =>
      isRenamedStage(stage, setsByStage.get(stage.id) ?? [], entries),
    );
    unlistedStages = unlistedStages.filter(stage => stage !== renamedStage);
    const id = renamedStage?.id ?? findUnusedId(derivedId, usedIds);
    usedIds.add(id);
    stageIds.set(derivedId, id);
  }
  return stageIds;
}

/** Gives a renamed stage its published id, so that its sets are not announced as moved. */
export function matchStages(
  lineup: Lineup,
  published: FestivalRecords,
): Lineup {
  const stageIds = mapStageIds(lineup, published);
  return {
    ...lineup,
    entries: lineup.entries.map(entry => ({
      ...entry,
      stageId: stageIds.get(entry.stageId) ?? entry.stageId,
    })),
  };
}
