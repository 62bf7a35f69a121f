import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatTimeRange} from '../../../../domain/time/timeFormat';
import {getEnclosingInterval} from '../../../../domain/timeline/intervals';
import {needsResolution} from '../../../../domain/timeline/plan';
import type {PlanEntry} from '../../../../domain/timeline/planModel';
import {isReachable} from '../../../../domain/timeline/visits';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {OverlapChart} from '../../../components/clash/OverlapChart';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

interface OverlapGroupCardProps {
  entries: readonly PlanEntry[];
}

export function OverlapGroupCard({
  entries,
}: OverlapGroupCardProps): ReactElement {
  const {colors} = useTheme();
  const {festival} = useFestivalPack();
  const nowMs = useAppSelector(selectNowMinuteMs);
  const range = getEnclosingInterval(entries.map(({set}) => set));
  const isUrgent = entries
    .flatMap(entry => entry.clashes)
    .some(
      clash =>
        needsResolution(clash, nowMs) &&
        entries.includes(clash.first) &&
        entries.includes(clash.second),
    );
  return (
    <Card style={styles.card}>
      <AppText
        role="heading"
        variant="overline"
        color={isUrgent ? colors.danger : undefined}>
        {entries.length} sets overlap · {formatTimeRange(festival, range)}
      </AppText>
      <OverlapChart
        entries={entries}
        visits={entries.flatMap(entry => entry.visits).filter(isReachable)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, padding: spacing.md},
});
