import type {FestivalPack} from '../festival/schemas';
import {
  getDistanceM,
  getDistanceToBoundsM,
  isInsidePolygon,
} from '../geo/coordinates';
import type {Position} from '../location/schemas';
import {findStageAt} from '../location/stageLookup';
import {getFestivalPhase} from '../time/festivalCalendar';
import {MINUTE_MS, SECOND_MS} from '../time/units';
import type {StatsTotals} from './schemas';
import {MAX_SPEED_M_PER_S} from './totals';

const MAX_ACCURACY_M = 50;
const MAX_STEP_M = 500;
const MIN_MOVEMENT_M = 15;
const MAX_MAIN_STAGE_GAP_MS = 5 * MINUTE_MS;

type Grounds = Pick<FestivalPack, 'festival' | 'stages'>;

export type PositionRejection = 'notLive' | 'inaccurate' | 'outsideGrounds';

/** The accepted positions that the next one is compared with. */
export interface PositionHistory {
  previous: Position;
  /** The last position that counted as movement rather than as GPS jitter. */
  lastCounted: Position;
}

export interface StatsAccumulator {
  totals: StatsTotals;
  history: PositionHistory | null;
}

/** Why `position` adds nothing to the totals, or null when it is accepted. */
export function getPositionRejection(
  position: Position,
  {festival}: Grounds,
): PositionRejection | null {
  if (getFestivalPhase(festival, position.at) !== 'live') {
    return 'notLive';
  }
  if (position.accuracyM > MAX_ACCURACY_M) {
    return 'inaccurate';
  }
  const isOnGrounds =
    festival.bounds !== null &&
    getDistanceToBoundsM(position, festival.bounds) === 0;
  return isOnGrounds ? null : 'outsideGrounds';
}

function isWalkableStep(from: Position, to: Position): boolean {
  const stepM = getDistanceM(from, to);
  const speedMPerS = stepM / ((to.at - from.at) / SECOND_MS);
  return stepM < MAX_STEP_M && speedMPerS < MAX_SPEED_M_PER_S;
}

function measureMovement(
  history: PositionHistory | null,
  position: Position,
): {distanceM: number; lastCounted: Position} {
  if (!history || !isWalkableStep(history.previous, position)) {
    return {distanceM: 0, lastCounted: position};
  }
  const distanceM = getDistanceM(history.lastCounted, position);
  const isJitter = distanceM < Math.max(MIN_MOVEMENT_M, position.accuracyM);
  return isJitter
    ? {distanceM: 0, lastCounted: history.lastCounted}
    : {distanceM, lastCounted: position};
}

function measureMainStageMinutes(
  from: Position,
  to: Position,
  {stages}: Grounds,
): number {
  const polygon = stages.find(stage => stage.isMainStage)?.polygon ?? [];
  const isAtMainStage =
    isInsidePolygon(from, polygon) && isInsidePolygon(to, polygon);
  return isAtMainStage
    ? Math.min(to.at - from.at, MAX_MAIN_STAGE_GAP_MS) / MINUTE_MS
    : 0;
}

export function accumulatePosition(
  accumulator: StatsAccumulator,
  position: Position,
  grounds: Grounds,
): StatsAccumulator {
  const {totals, history} = accumulator;
  const isOutOfOrder = history !== null && position.at <= history.previous.at;
  if (isOutOfOrder || getPositionRejection(position, grounds)) {
    return accumulator;
  }
  const stage = findStageAt(position, grounds.stages);
  const isNewStage = stage !== null && !totals.stagesVisited.includes(stage.id);
  const {distanceM, lastCounted} = measureMovement(history, position);
  const mainStageMinutes = history
    ? measureMainStageMinutes(history.previous, position, grounds)
    : 0;
  return {
    history: {previous: position, lastCounted},
    totals: {
      stagesVisited: isNewStage
        ? [...totals.stagesVisited, stage.id]
        : totals.stagesVisited,
      distanceM: totals.distanceM + distanceM,
      mainStageMinutes: totals.mainStageMinutes + mainStageMinutes,
    },
  };
}
