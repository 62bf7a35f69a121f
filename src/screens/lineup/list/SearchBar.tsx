import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useBackButton} from '../../../hooks/useBackButton';
import {queryChanged, selectQuery} from '../../../state/lineup/slice';
import {spacing} from '../../../theme/metrics';
import {SearchField} from '../components/SearchField';
import {FilterButton} from '../filters/FilterButton';

export function SearchBar(): ReactElement {
  const dispatch = useAppDispatch();
  const query = useAppSelector(selectQuery);
  const clearQuery = useCallback(() => dispatch(queryChanged('')), [dispatch]);
  useBackButton(useIsFocused() && query !== '', clearQuery);

  return (
    <View style={styles.bar}>
      <SearchField
        label="Search acts"
        query={query}
        onChange={text => dispatch(queryChanged(text))}
        style={styles.field}
      />
      <FilterButton variant="outlined" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  field: {flex: 1},
});
