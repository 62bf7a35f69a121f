import {selectUid} from '../state/account/selectors';
import {selectFriendColorIndex} from '../state/friends/selectors';
import {useTheme} from '../theme/useTheme';
import {useAppSelector} from './store';

/** The colour that a user has on every screen. A null `uid` means the phone's own user. */
export function useUserColor(uid: string | null): string {
  const theme = useTheme();
  const colorIndex = useAppSelector(state =>
    uid === null || uid === selectUid(state)
      ? null
      : selectFriendColorIndex(state, uid),
  );
  return colorIndex === null
    ? theme.colors.accent
    : theme.getCategoricalColor(colorIndex);
}
