import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {type BadgeKind, badgeKindSchema} from '../../../domain/stats/schemas';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SectionLabel} from '../../components/SectionLabel';
import {useAppSelector} from '../../hooks/store';
import {useFestivalPack} from '../../hooks/useFestivalPack';
import {selectOwnStats} from '../../state/stats/selectors';
import {spacing} from '../../theme/metrics';
import {BadgeCard} from './components/BadgeCard';
import {BadgeSheet} from './components/BadgeSheet';
import {CelebrationSheet} from './components/CelebrationSheet';
import {Leaderboard} from './components/Leaderboard';
import {PauseNotice} from './components/PauseNotice';

export function BadgesScreen(): ReactElement {
  const {festival} = useFestivalPack();
  const unseenKind = useAppSelector(
    state => selectOwnStats(state).unseenKinds[0],
  );
  const [selectedKind, setSelectedKind] = useState<BadgeKind | null>(null);
  return (
    <Screen>
      <ScreenHeader overline={festival.name} title="Badges" />
      <ScreenScrollView>
        <View style={styles.badges}>
          {badgeKindSchema.options.map(kind => (
            <BadgeCard
              key={kind}
              kind={kind}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </View>
        <PauseNotice />
        <SectionLabel label="Leaderboard" />
        <Leaderboard />
      </ScreenScrollView>
      {selectedKind && !unseenKind && (
        <BadgeSheet kind={selectedKind} onClose={() => setSelectedKind(null)} />
      )}
      {unseenKind && <CelebrationSheet key={unseenKind} kind={unseenKind} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', gap: spacing.sm},
});
