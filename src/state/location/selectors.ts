import type {Position} from '../../../domain/location/schemas';
import type {RootState} from '../types';

export function selectOwnPosition(state: RootState): Position | null {
  return state.location.position;
}
