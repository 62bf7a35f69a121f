import {createSelector} from '@reduxjs/toolkit';

import type {LineupEntry} from '../../../domain/festival/lineupEntry';
import type {Stage} from '../../../domain/festival/schemas';
import {
  getDistanceToBoundsM,
  type LatLng,
} from '../../../domain/geo/coordinates';
import {
  findNearestStage,
  findStageAt,
} from '../../../domain/location/stageLookup';
import {getNowAndNext} from '../../../domain/map/nowAndNext';
import {listMeetingOptions} from '../../../domain/pins/meetingOptions';
import {PIN_LIFETIME_MS} from '../../../domain/pins/schemas';
import type {TimeInterval} from '../../../domain/time/units';
import {selectNowMinuteMs} from '../device/slice';
import {
  selectFestival,
  selectLineupEntry,
  selectPack,
  selectSetsByStageId,
} from '../festival/selectors';
import {selectOwnPosition} from '../location/selectors';
import {selectMapCentre} from '../map/slice';
import type {RootState} from '../types';
import {selectOwnActivePin, selectPinDraftPoint} from './selectors';
import {selectPinDraft} from './slice';

const MAX_DISTANCE_TO_GROUNDS_M = 200;

/** Null when the user is too far from the grounds to appear on their map. */
export function selectPositionOnMap(state: RootState): LatLng | null {
  const position = selectOwnPosition(state);
  const bounds = selectFestival(state)?.bounds;
  return position &&
    bounds &&
    getDistanceToBoundsM(position, bounds) <= MAX_DISTANCE_TO_GROUNDS_M
    ? position
    : null;
}

export function selectDefaultPinPoint(state: RootState): LatLng | null {
  return selectPositionOnMap(state) ?? selectMapCentre(state);
}

/** A user has one pin across all festivals. */
export function selectIsReplacingPin({pins}: RootState): boolean {
  return pins.draft?.mode === 'new' && pins.ownPin !== null;
}

/** The set on now at the draft's stage, else at the user's stage, else nearest to the draft. */
const selectCurrentSetId = createSelector(
  [
    selectPack,
    selectSetsByStageId,
    selectPinDraftPoint,
    selectOwnPosition,
    selectNowMinuteMs,
  ],
  (pack, setsByStageId, point, position, nowMs): string | undefined => {
    if (!pack || !point) {
      return undefined;
    }
    const getCurrentSetId = ({id}: Stage): string | undefined =>
      getNowAndNext(setsByStageId.get(id) ?? [], nowMs).now?.id;
    const liveStages = pack.stages.filter(getCurrentSetId);
    const stage =
      findStageAt(point, liveStages) ??
      (position && findStageAt(position, liveStages)) ??
      findNearestStage(point, liveStages);
    return stage ? getCurrentSetId(stage) : undefined;
  },
);

function selectDraftEntry(state: RootState): LineupEntry | null {
  const setId = selectPinDraft(state)?.setId ?? selectCurrentSetId(state);
  return setId === undefined ? null : selectLineupEntry(state, setId);
}

/** From the current minute until the drafted pin expires. An edit does not extend a pin's lifetime. */
export const selectDraftPeriod = createSelector(
  [
    selectNowMinuteMs,
    (state: RootState) => selectPinDraft(state)?.mode,
    selectOwnActivePin,
  ],
  (nowMs, mode, ownPin): TimeInterval => ({
    start: nowMs,
    end:
      ownPin && mode !== 'new' ? ownPin.pin.expiresAt : nowMs + PIN_LIFETIME_MS,
  }),
);

export const selectMeetingOptions = createSelector(
  [
    selectDraftPeriod,
    selectDraftEntry,
    (state: RootState) => selectPinDraft(state)?.meeting ?? null,
  ],
  listMeetingOptions,
);
