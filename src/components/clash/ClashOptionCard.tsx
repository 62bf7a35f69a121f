import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppSelector} from '../../hooks/store';
import {selectFriendsGoing} from '../../state/friendPlans/selectors';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {FriendAvatarRow} from '../friendPlans/FriendAvatarRow';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import type {SheetOption} from './useSheetOptions';

interface ClashOptionCardProps {
  option: SheetOption;
  isSelected: boolean;
  onPress(): void;
}

export function ClashOptionCard({
  option: {title, detail, warning, setId},
  isSelected,
  onPress,
}: ClashOptionCardProps): ReactElement {
  const {colors} = useTheme();
  const friends = useAppSelector(state =>
    setId === null ? null : selectFriendsGoing(state, setId),
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card style={[styles.card, isSelected && {borderColor: colors.accent}]}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? colors.accent : undefined}
        />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={4}>
            {detail}
          </AppText>
          {warning !== null && (
            <AppText variant="caption" color={colors.warning} numberOfLines={4}>
              {warning}
            </AppText>
          )}
          {friends && <FriendAvatarRow friends={friends} />}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: {flex: 1, gap: 1},
});
