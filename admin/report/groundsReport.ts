import type {FestivalRecords} from '../../domain/festival/schemas';
import {formatDistance} from '../../domain/geo/walking';
import {listLines} from '../grounds/geometry';
import type {GroundsFeature} from '../grounds/groundsFeature';
import {findPathComponents} from '../grounds/pathComponents';
import {SNAP_DISTANCE_M} from '../grounds/pathJunctions';
import {createPathNode} from '../grounds/pathNetwork';
import {getNameKey} from '../names';
import {listStageConfigs} from '../records/buildStages';
import type {StageConfig} from '../source/festivalConfig';
import type {FestivalSource} from '../source/readFestivalSource';
import {formatSection} from './formatSection';

function listDisconnectedPaths(
  features: readonly GroundsFeature[],
  records: FestivalRecords,
): string[] {
  const pathStarts = features.flatMap(({name, geometry}, index) =>
    listLines(geometry)
      .flatMap(line => line.slice(0, 1))
      .map(point => ({
        label: name ? `"${name}"` : `features[${index}]`,
        nodeId: createPathNode(point).id,
      })),
  );
  const [, ...minorComponents] = findPathComponents(records);
  return minorComponents.map(({firstNode, nodeIds, lengthM}) => {
    const labels = pathStarts
      .filter(({nodeId}) => nodeIds.has(nodeId))
      .map(({label}) => label);
    return `${[...new Set(labels)].join(', ')}: ${formatDistance(lengthM)} near ${firstNode.lat}, ${firstNode.lng}`;
  });
}

function getFeatureKey({name, groundsFeatureName}: StageConfig): string {
  return getNameKey(groundsFeatureName ?? name);
}

export function formatGroundsReport(
  source: FestivalSource,
  records: FestivalRecords,
): string[] {
  const {features} = source;
  if (features.length === 0) {
    return [
      'No grounds.geojson data: every stage is missing from the map.',
      '',
    ];
  }
  const stages = listStageConfigs(source);
  const featureNames = features.flatMap(({kind, name}, index) =>
    kind === 'stage' ? [name ?? `features[${index}]`] : [],
  );
  const expectedKeys = new Set(stages.map(getFeatureKey));
  const featureKeys = new Set(featureNames.map(getNameKey));
  return [
    ...formatSection(
      'Stages missing from the map',
      stages
        .filter(stage => !featureKeys.has(getFeatureKey(stage)))
        .map(stage => stage.name),
    ),
    ...formatSection(
      'Map stages without sets, omitted unless groundsFeatureName refers to them',
      featureNames.filter(name => !expectedKeys.has(getNameKey(name))).sort(),
    ),
    ...formatSection(
      `Disconnected paths, more than ${SNAP_DISTANCE_M} m from the main network`,
      listDisconnectedPaths(features, records),
    ),
    ...(records.pathEdges.length === 0
      ? ['No paths: walking times will be straight-line estimates.', '']
      : []),
  ];
}
