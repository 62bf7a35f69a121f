import type {LineupSet} from '../../../domain/festival/schemas';
import {describeSetMove} from '../../../domain/lineup/setText';
import {formatCount} from '../../../domain/text/textFormat';
import {useAppSelector} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {selectClashMinutes} from '../../state/favourites/clashSelectors';
import {selectFriendsGoing} from '../../state/friendPlans/selectors';
import {useTheme} from '../../theme/useTheme';
import type {IconName} from '../Icon';

export interface SetTag {
  kind: 'cancelled' | 'clash' | 'moved' | 'friends';
  label: string;
  color: string;
  icon: IconName;
}

/** The marks that a set carries in the list and in the grid, most urgent first. */
export function useSetTags(set: LineupSet): SetTag[] {
  const {colors} = useTheme();
  const moveText = describeSetMove(useFestivalPack(), set);
  const clashMinutes = useAppSelector(state =>
    selectClashMinutes(state, set.id),
  );
  const friendCount = useAppSelector(
    state => selectFriendsGoing(state, set.id).length,
  );

  if (set.status === 'cancelled') {
    const color = colors.textMuted;
    return [{kind: 'cancelled', label: 'Cancelled', color, icon: 'cancel'}];
  }
  const tags: SetTag[] = [];
  if (clashMinutes !== null) {
    const label = `Clash · ${clashMinutes} min`;
    tags.push({kind: 'clash', label, color: colors.danger, icon: 'alert'});
  }
  if (moveText !== null) {
    const label = moveText;
    tags.push({kind: 'moved', label, color: colors.warning, icon: 'update'});
  }
  if (friendCount > 0) {
    tags.push({
      kind: 'friends',
      label: formatCount(friendCount, 'friend'),
      color: colors.accent,
      icon: 'account-multiple',
    });
  }
  return tags;
}
