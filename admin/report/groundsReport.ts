import type {
  FestivalPack,
  FestivalRecords,
} from '../../domain/festival/schemas';
import {formatDistance} from '../../domain/geo/walking';
import {listLines} from '../grounds/geometry';
import type {GroundsFeature} from '../grounds/groundsFeature';
import {findPathComponents} from '../grounds/pathComponents';
import {SNAP_DISTANCE_M} from '../grounds/pathJunctions';
import {createPathNode} from '../grounds/pathNetwork';
import {getNameKey} from '../names';
import {getFeatureKey, getStageConfig} from '../records/buildStages';
import type {FestivalSource} from '../source/readFestivalSource';
import {formatSection} from './formatSection';

function getFeatureLabel(name: string | null, index: number): string {
  return name ?? `features[${index}]`;
}

function listDisconnectedPaths(
  features: readonly GroundsFeature[],
  records: FestivalRecords,
): string[] {
  const pathStarts = features.flatMap(({name, geometry}, index) =>
    listLines(geometry)
      .flatMap(line => line.slice(0, 1))
      .map(point => ({
        label: getFeatureLabel(name, index),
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

function listUnusedStageFeatures(
  {config, features}: FestivalSource,
  {stages}: FestivalRecords,
): string[] {
  const usedKeys = new Set(
    stages.map(({name}) => getFeatureKey(getStageConfig(config, name))),
  );
  return features.flatMap(({kind, name}, index) =>
    kind === 'stage' && !usedKeys.has(getNameKey(name ?? ''))
      ? [getFeatureLabel(name, index)]
      : [],
  );
}

export function formatGroundsReport(
  source: FestivalSource,
  pack: FestivalPack,
): string[] {
  const {bounds} = pack.festival;
  const missingStages = pack.stages.filter(stage => !stage.centroid);
  const lines = [
    ...formatSection(
      'Stages missing from the map',
      missingStages.map(stage => stage.name),
    ),
    ...formatSection(
      'Map stages that match no stage of the lineup; link them with groundsFeatureName',
      listUnusedStageFeatures(source, pack).sort(),
    ),
    ...formatSection(
      `Disconnected paths, more than ${SNAP_DISTANCE_M} m from the main network`,
      listDisconnectedPaths(source.features, pack),
    ),
  ];
  if (!bounds) {
    return [...lines, 'No map: add grounds.geojson to locate the stages.', ''];
  }
  lines.push(
    `Map: latitude ${bounds.s} to ${bounds.n}, longitude ${bounds.w} to ${bounds.e}`,
  );
  if (pack.pathEdges.length === 0) {
    lines.push('No paths: walking times will be straight-line estimates.');
  }
  return [...lines, ''];
}
