import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatMetric} from '../../../../domain/stats/badgeText';
import type {LeaderboardEntry} from '../../../../domain/stats/leaderboard';
import type {BadgeKind} from '../../../../domain/stats/schemas';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {ProgressBar} from '../../../components/ProgressBar';
import {useUserColor} from '../../../hooks/useUserColor';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  kind: BadgeKind;
}

export function LeaderboardRow({
  entry,
  kind,
}: LeaderboardRowProps): ReactElement {
  const {colors} = useTheme();
  const userColor = useUserColor(entry.uid);
  const name = entry.uid === null ? 'You' : entry.displayName;
  const valueText = formatMetric(kind, entry.value);
  const isLeader = entry.rank === 1 && entry.value > 0;
  return (
    <View
      accessible
      role="group"
      aria-label={`Rank ${entry.rank}, ${name}, ${valueText}`}
      style={styles.row}>
      <AppText
        variant="rowTitle"
        color={isLeader ? colors.warning : colors.textMuted}
        isCentered
        style={styles.rank}>
        {entry.rank}
      </AppText>
      <Avatar uid={entry.uid} displayName={entry.displayName} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="rowTitle">{valueText}</AppText>
        </View>
        <ProgressBar progress={entry.fractionOfBest} color={userColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
  },
  rank: {minWidth: 20},
  details: {flex: 1, gap: spacing.sm},
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {flexGrow: 1, flexBasis: '50%'},
});
