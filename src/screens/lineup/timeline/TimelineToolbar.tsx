import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatCount} from '../../../../domain/text/textFormat';
import {isSkipped} from '../../../../domain/timeline/plan';
import {describeDayTotals} from '../../../../domain/timeline/planText';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectUnresolvedClashes} from '../../../state/favourites/clashSelectors';
import {selectPlan} from '../../../state/favourites/selectors';
import {
  selectAreSkippedSetsHidden,
  skippedSetsToggled,
} from '../../../state/favourites/slice';
import {shareDayPlan} from '../../../state/favourites/thunks';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

interface TimelineToolbarProps {
  date: string;
  onDecideClashes(): void;
}

export function TimelineToolbar({
  date,
  onDecideClashes,
}: TimelineToolbarProps): ReactElement | null {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const unresolvedCount = useAppSelector(
    state => selectUnresolvedClashes(state, date).length,
  );
  const areSkippedSetsHidden = useAppSelector(selectAreSkippedSetsHidden);
  const totals = describeDayTotals(plan, date);
  if (totals === null) {
    return null;
  }
  const hasSkippedSet = plan.entries.some(
    entry => entry.date === date && isSkipped(entry),
  );
  return (
    <View style={styles.toolbar}>
      <View style={styles.totals}>
        <AppText variant="label">{totals.setText}</AppText>
        {totals.walkText !== null && (
          <AppText variant="caption">{totals.walkText}</AppText>
        )}
      </View>
      {unresolvedCount === 0 && hasSkippedSet && (
        <Chip
          role="checkbox"
          label="Hide skipped"
          isSelected={areSkippedSetsHidden}
          onPress={() => dispatch(skippedSetsToggled())}
        />
      )}
      {unresolvedCount > 0 && (
        <Button
          label={`Decide ${formatCount(unresolvedCount, 'clash', 'clashes')}`}

          variant="tinted"
          size="compact"
          color={colors.danger}
          onPress={onDecideClashes}
          style={styles.decideButton}
        />
      )}
      <IconButton
        icon="share-variant"
        label="Share this day’s plan"
        onPress={() => dispatch(shareDayPlan(date))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  totals: {flex: 1, minWidth: 56},
  decideButton: {flexShrink: 1},
});
