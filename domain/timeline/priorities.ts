import {groupByKey} from '../collections';
import type {ClashResolution} from './clashResolution';

/** Resolutions by the id of their preferred set. */
type PriorityGraph = Map<string, ClashResolution[]>;

/** In a split, `second` is preferred from the moment that the user arrives there. */
function getPreferredSetId({first, second, choice}: ClashResolution): string {
  return choice === 'first' ? first.id : second.id;
}

function getYieldingSetId({first, second, choice}: ClashResolution): string {
  return choice === 'first' ? second.id : first.id;
}

function createGraphWithoutSplits(
  resolutions: ClashResolution[],
): PriorityGraph {
  return groupByKey(
    resolutions.filter(({choice}) => choice !== 'split'),
    getPreferredSetId,
  );
}

/** A shortest chain of resolutions that ranks `fromId` above `toId`, by breadth-first search. */
function findPath(
  graph: PriorityGraph,
  fromId: string,
  toId: string,
): ClashResolution[] | undefined {
  const pathsBySetId = new Map<string, ClashResolution[]>([[fromId, []]]);
  // The iteration also visits the entries that it adds.
  pathsBySetId.forEach((path, setId) => {
    graph.get(setId)?.forEach(resolution => {
      const nextId = getYieldingSetId(resolution);
      if (!pathsBySetId.has(nextId)) {
        pathsBySetId.set(nextId, path.concat(resolution));
      }
    });
  });
  return pathsBySetId.get(toId);
}

/**
 * The resolutions of one cycle (A over B, B over C, C over A), or none. A split also prefers `first`
 * until the change of stage, so it contradicts choices that rank `second` above `first` throughout.
 */
function findContradiction(resolutions: ClashResolution[]): ClashResolution[] {
  const graph = groupByKey(resolutions, getPreferredSetId);
  const graphWithoutSplits = createGraphWithoutSplits(resolutions);
  for (const resolution of resolutions) {
    const preferredId = getPreferredSetId(resolution);
    const yieldingId = getYieldingSetId(resolution);
    const path =
      findPath(graph, yieldingId, preferredId) ??
      (resolution.choice === 'split' &&
        findPath(graphWithoutSplits, preferredId, yieldingId));
    if (path) {
      return [resolution, ...path];
    }
  }
  return [];
}

/** Drops the oldest resolution of each contradiction. `resolutions` is ordered newest first. */
export function removeContradictions(
  resolutions: ClashResolution[],
): ClashResolution[] {
  const contradiction = findContradiction(resolutions);
  const oldest = resolutions
    .filter(item => contradiction.includes(item))
    .at(-1);
  return oldest
    ? removeContradictions(resolutions.filter(item => item !== oldest))
    : resolutions;
}

/** Returns a test for whether a chain of choices, without splits, ranks one set above another. */
export function createPriorityCheck(
  resolutions: ClashResolution[],
): (higherSetId: string, lowerSetId: string) => boolean {
  const graph = createGraphWithoutSplits(resolutions);
  return (higherSetId, lowerSetId) =>
    findPath(graph, higherSetId, lowerSetId) !== undefined;
}
