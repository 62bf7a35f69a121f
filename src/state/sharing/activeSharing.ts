import type {RootState} from '../types';

/**
 * The switch is on and the phone was last seen at the active festival. This is the profile's
 * `sharing` field: uploading false deletes the stored fix and makes the rules refuse a late write.
 */
export function selectIsSharingActive({sharing, festival}: RootState): boolean {
  return (
    sharing.isEnabled &&
    sharing.nearbyFestivalId !== null &&
    sharing.nearbyFestivalId === festival.activeFestivalId
  );
}

export function selectIsFixDeletionPending(state: RootState): boolean {
  return state.sharing.mayHaveServerFix && !selectIsSharingActive(state);
}
