import {groupByKey} from '../collections';
import {
  type ClashResolution,
  getPreferredSetId,
  getYieldingSetId,
} from './clashResolution';

/** Resolutions by the id of their preferred set. */
type PriorityGraph = Map<string, ClashResolution[]>;

function hasPath(graph: PriorityGraph, fromId: string, toId: string): boolean {
  const reachedIds = new Set([fromId]);
  // The iteration also visits the ids that it adds.
  for (const id of reachedIds) {
    for (const resolution of graph.get(id) ?? []) {
      reachedIds.add(getYieldingSetId(resolution));
    }
  }
  return reachedIds.has(toId);
}

/**
 * True when priorities form a cycle (A over B, B over C, C over A). A split also prefers `first`
 * until the change of stage, so it contradicts choices that rank `second` above `first` throughout.
 */
function hasContradiction(resolutions: readonly ClashResolution[]): boolean {
  const graph = groupByKey(resolutions, getPreferredSetId);
  const graphWithoutSplits = groupByKey(
    resolutions.filter(({choice}) => choice !== 'split'),
    getPreferredSetId,
  );
  return resolutions.some(resolution => {
    const preferredId = getPreferredSetId(resolution);
    const yieldingId = getYieldingSetId(resolution);
    return (
      hasPath(graph, yieldingId, preferredId) ||
      (resolution.choice === 'split' &&
        hasPath(graphWithoutSplits, preferredId, yieldingId))
    );
  });
}

/** Drops each resolution that contradicts newer ones. `resolutions` is ordered newest first. */
export function removeContradictions(
  resolutions: ClashResolution[],
): ClashResolution[] {
  if (!hasContradiction(resolutions)) {
    return resolutions;
  }
  const consistentResolutions: ClashResolution[] = [];
  for (const resolution of resolutions) {
    if (!hasContradiction([...consistentResolutions, resolution])) {
      consistentResolutions.push(resolution);
    }
  }
  return consistentResolutions;
}
