import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {BadgeKind} from '../../../../domain/stats/schemas';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/sheet/Sheet';
import {useAppDispatch} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {badgeSeen} from '../../../state/stats/slice';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {useBadge} from '../useBadge';
import {AnimatedMedal} from './AnimatedMedal';

interface CelebrationSheetProps {
  kind: BadgeKind;
}

export function CelebrationSheet({kind}: CelebrationSheetProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {festival} = useFestivalPack();
  const badge = useBadge(kind);

  function closeSheet(): void {
    dispatch(badgeSeen({festivalId: festival.id, kind}));
  }

  return (
    <Sheet
      label="New badge"
      onClose={closeSheet}
      footer={<Button label="Nice one" onPress={closeSheet} />}>
      <View style={styles.content}>
        <AnimatedMedal badge={badge} />
        <AppText variant="overline">New badge</AppText>
        <AppText role="heading" variant="title" isCentered>
          {badge.name}
        </AppText>
        <AppText
          color={colors.textMuted}
          isCentered>{`${badge.goal}: done.`}</AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm},
});
