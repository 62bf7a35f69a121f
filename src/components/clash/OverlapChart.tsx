import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {TimeInterval} from '../../../domain/time/units';
import {getEnclosingInterval} from '../../../domain/timeline/intervals';
import type {PlanEntry, Visit} from '../../../domain/timeline/planModel';
import {spacing} from '../../theme/metrics';
import {applyOpacity} from '../../theme/theme';
import {useTheme} from '../../theme/useTheme';
import {getIntervalStyle} from './chartLayout';
import {OverlapAxis} from './OverlapAxis';
import {OverlapBar} from './OverlapBar';

interface OverlapChartProps {
  entries: readonly PlanEntry[];
  /** The parts to fill. Without them, every set is filled. */
  visits?: readonly Visit[];
  /** Marks this interval, and adds a time axis. */
  overlap?: TimeInterval;
}

/** Draws sets to scale. Screen readers skip it, since the text around it gives the same facts. */
export function OverlapChart({
  entries,
  visits,
  overlap,
}: OverlapChartProps): ReactElement {
  const {colors} = useTheme();
  const range = getEnclosingInterval(entries.map(({set}) => set));
  return (
    <View aria-hidden style={styles.chart}>
      {overlap && <OverlapAxis range={range} overlap={overlap} />}
      <View style={styles.bars}>
        {overlap && (
          <View
            style={[
              styles.overlap,
              getIntervalStyle(range, overlap),
              {
                backgroundColor: applyOpacity(colors.danger, 0.07),
                borderColor: colors.danger,
              },
            ]}
          />
        )}
        {entries.map(entry => (
          <OverlapBar
            key={entry.set.id}
            entry={entry}
            range={range}
            filledIntervals={
              visits
                ?.filter(visit => visit.entry.set.id === entry.set.id)
                .map(({arrivalTime, end}) => ({start: arrivalTime, end})) ?? [
                entry.set,
              ]
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: 10},
  bars: {gap: 6},
  overlap: {
    position: 'absolute',
    top: -spacing.sm,
    bottom: -spacing.xs,
    borderTopWidth: 2,
  },
});
