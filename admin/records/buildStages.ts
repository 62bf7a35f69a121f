import {groupByKey} from '../../domain/collections';
import type {Stage} from '../../domain/festival/schemas';
import {buildStageOutline} from '../grounds/stageOutline';
import {createSpellingLookup, getNameKey} from '../names';
import {createStageId} from '../recordIds';
import type {StageConfig} from '../source/festivalConfig';
import type {FestivalSource} from '../source/readFestivalSource';

function findMainStage(
  stageConfigs: readonly StageConfig[],
): StageConfig | undefined {
  const [largestStage] = stageConfigs
    .filter(stage => stage.capacity)
    .sort((first, second) => (second.capacity ?? 0) - (first.capacity ?? 0));
  return stageConfigs.find(stage => stage.isMainStage) ?? largestStage;
}

/** One config per stage of the lineup. The spelling in festival.json takes precedence. */
export function listStageConfigs({
  config,
  lineup,
}: FestivalSource): StageConfig[] {
  const configsByKey = new Map(
    config.stages.map(stage => [getNameKey(stage.name), stage]),
  );
  const names = lineup.entries.map(entry => entry.stageName);
  return [...new Set(names.map(createSpellingLookup(names)))]
    .sort()
    .map(name => configsByKey.get(getNameKey(name)) ?? {name});
}

/** Builds the stages that the lineup names, without walking distances. */
export function buildStages(source: FestivalSource): Stage[] {
  const stageConfigs = listStageConfigs(source);
  const mainStage = findMainStage(stageConfigs);
  const featuresByKey = groupByKey(
    source.features.filter(feature => feature.kind === 'stage'),
    feature => getNameKey(feature.name ?? ''),
  );
  return stageConfigs.map(stageConfig => {
    const {name, capacity = null, groundsFeatureName = name} = stageConfig;
    const features = featuresByKey.get(getNameKey(groundsFeatureName)) ?? [];
    return {
      id: createStageId(name),
      name,
      capacity,
      ...buildStageOutline(features, capacity),
      isMainStage: stageConfig === mainStage,
      walkingDistancesM: {},
    };
  });
}
