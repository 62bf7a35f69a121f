import {type ReactElement, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';

import {pickLeadingOptions} from '../../../../domain/lineup/filterOptions';
import {countFilters} from '../../../../domain/lineup/setFilters';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectGenreOptions} from '../../../state/lineup/listSelectors';
import {
  filtersCleared,
  friendsOnlyChanged,
  genreToggled,
  selectFilters,
  stageToggled,
} from '../../../state/lineup/slice';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {FilterChip} from './FilterChip';

const MAX_GENRE_CHIP_COUNT = 14;

/** The filters that are on and the most common genres. Renders nothing when there are neither. */
export function FilterChipRow(): ReactElement | null {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {stages} = useFestivalPack();
  const filters = useAppSelector(selectFilters);
  const genreOptions = pickLeadingOptions(
    useDeferredValue(useAppSelector(selectGenreOptions)),
    MAX_GENRE_CHIP_COUNT,
  );

  function toggleGenre(genre: string): void {
    dispatch(genreToggled(genre));
  }

  const hasFilters = countFilters(filters) > 0;
  if (genreOptions.length === 0 && !hasFilters) {
    return null;
  }
  const selectedStages = stages.filter(({id}) => filters.stageIds.includes(id));
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow overflow="scroll">
          {filters.isFriendsOnly && (
            <Chip
              role="checkbox"
              label="Friends’ sets"
              isSelected
              onPress={() => dispatch(friendsOnlyChanged(false))}
            />
          )}
          {selectedStages.map(({id, name}) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              isSelected
              onPress={() => dispatch(stageToggled(id))}
            />
          ))}
          {genreOptions.map(option => (
            <FilterChip key={option.value} {...option} onToggle={toggleGenre} />
          ))}
        </ChipRow>
      </View>
      {hasFilters && (
        <View style={[styles.clear, {borderColor: colors.border}]}>
          <Button
            label="Clear"
            accessibilityLabel="Clear all filters"
            variant="text"
            size="compact"
            onPress={() => dispatch(filtersCleared())}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  chips: {flex: 1},
  clear: {
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.screen,
    borderLeftWidth: 1,
  },
});
