import {StackActions, useNavigation} from '@react-navigation/native';

import {useAppDispatch} from '../../hooks/store';
import {openStreamingLink} from '../../state/lineup/thunks';

interface SetActions {
  openDetails(): void;
  /** Opens the artist's streaming link, or shows "No link". */
  openLink(): void;
}

export function useSetActions(setId: string): SetActions {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return {
    // A push, so that Back from an artist's other set returns to the first set.
    openDetails: () =>
      navigation.dispatch(StackActions.push('SetDetails', {setId})),
    openLink: () => dispatch(openStreamingLink(setId)),
  };
}
