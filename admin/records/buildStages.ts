import {groupByKey} from '../../domain/collections';
import type {Stage} from '../../domain/festival/schemas';
import {buildStageOutline} from '../grounds/stageOutline';
import type {SourceEntry} from '../lineup/parseLineup';
import {findMostCommon, getNameKey} from '../names';
import type {FestivalConfig, StageConfig} from '../source/festivalConfig';
import type {FestivalSource} from '../source/readFestivalSource';

type NamedStage = Pick<Stage, 'id' | 'name'>;

function findMainStage(
  stageConfigs: readonly StageConfig[],
): StageConfig | undefined {
  const [largestStage] = stageConfigs
    .filter(stage => stage.capacity)
    .sort((first, second) => (second.capacity ?? 0) - (first.capacity ?? 0));
  return stageConfigs.find(stage => stage.isMainStage) ?? largestStage;
}

export function listNamedStages(entries: readonly SourceEntry[]): NamedStage[] {
  const entriesByStageId = groupByKey(entries, entry => entry.stageId);
  return [...entriesByStageId].map(([id, stageEntries]) => ({
    id,
    name: findMostCommon(stageEntries.map(entry => entry.stageName)) ?? '',
  }));
}

/** The stage's item in festival.json, whose spelling takes precedence, or a default. */
export function getStageConfig(
  config: FestivalConfig,
  name: string,
): StageConfig {
  const nameKey = getNameKey(name);
  return (
    config.stages.find(stage => getNameKey(stage.name) === nameKey) ?? {name}
  );
}

export function getFeatureKey({name, groundsFeatureName}: StageConfig): string {
  return getNameKey(groundsFeatureName ?? name);
}

/** The result has no walking distances yet. */
export function buildStages(
  namedStages: readonly NamedStage[],
  {config, features}: FestivalSource,
): Stage[] {
  const nameKeys = new Set(namedStages.map(({name}) => getNameKey(name)));
  const mainStage = findMainStage(
    config.stages.filter(({name}) => nameKeys.has(getNameKey(name))),
  );
  const featuresByKey = groupByKey(
    features.filter(feature => feature.kind === 'stage'),
    feature => getNameKey(feature.name ?? ''),
  );
  return namedStages.map(({id, name}) => {
    const stageConfig = getStageConfig(config, name);
    const capacity = stageConfig.capacity ?? null;
    const stageFeatures = featuresByKey.get(getFeatureKey(stageConfig)) ?? [];
    return {
      id,
      name: stageConfig.name,
      capacity,
      ...buildStageOutline(stageFeatures, capacity),
      isMainStage: stageConfig === mainStage,
      walkingDistancesM: {},
    };
  });
}
