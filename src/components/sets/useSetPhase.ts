import type {LineupSet} from '../../../domain/festival/schemas';
import {getSetPhase, type SetPhase} from '../../../domain/lineup/setPhase';
import {useAppSelector} from '../../hooks/store';
import {selectNowMinuteMs} from '../../state/device/slice';

/** Renders the caller again when the phase changes, and not on every clock tick. */
export function useSetPhase(set: LineupSet): SetPhase {
  return useAppSelector(state => getSetPhase(set, selectNowMinuteMs(state)));
}
