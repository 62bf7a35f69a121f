import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useCallback, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useBackButton} from '../../../hooks/useBackButton';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {queryChanged, selectQuery} from '../../../state/lineup/slice';
import {prepareSearch} from '../../../state/lineup/thunks';
import {spacing} from '../../../theme/metrics';
import {SearchField} from '../components/SearchField';
import {FilterButton} from '../filters/FilterButton';

/** After the first rows are drawn, and before the user can have typed. */
const INDEX_BUILD_DELAY_MS = 600;

export function SearchBar(): ReactElement {
  const dispatch = useAppDispatch();
  const pack = useFestivalPack();
  const query = useAppSelector(selectQuery);
  const clearQuery = useCallback(() => dispatch(queryChanged('')), [dispatch]);
  useBackButton(useIsFocused() && query !== '', clearQuery);

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(prepareSearch()),
      INDEX_BUILD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [pack, dispatch]);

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
