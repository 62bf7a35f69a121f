import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatCount} from '../../../../domain/text/textFormat';
import {AppText} from '../../../components/AppText';
import {useSelectorWhile} from '../../../hooks/useSelectorWhile';
import {selectShownSetCount} from '../../../state/lineup/listSelectors';
import {
  selectHasOnlyCloseMatches,
  selectIsSearching,
} from '../../../state/lineup/searchSelectors';
import {spacing} from '../../../theme/metrics';
import {FilterSuggestions} from './FilterSuggestions';

export function SearchSummary(): ReactElement {
  const setCount = useSelectorWhile(selectIsSearching, selectShownSetCount);
  const hasOnlyCloseMatches = useSelectorWhile(
    selectIsSearching,
    selectHasOnlyCloseMatches,
  );
  return (
    <View style={styles.summary}>
      <FilterSuggestions />
      <View aria-live="polite" collapsable={false} style={styles.row}>
        {hasOnlyCloseMatches && (
          <AppText role="heading" variant="label">
            Close matches
          </AppText>
        )}
        <AppText variant="caption">{`${formatCount(setCount, 'set')}, all days`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md, paddingBottom: spacing.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
