import {type ReactElement, useDeferredValue, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {searchOptions} from '../../../../domain/lineup/filterOptions';
import {AppText} from '../../../components/AppText';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {
  selectGenreOptions,
  selectStageOptions,
} from '../../../state/lineup/listSelectors';
import {genreToggled, stageToggled} from '../../../state/lineup/slice';
import {spacing} from '../../../theme/metrics';
import {SearchField} from '../components/SearchField';
import {FilterSection, INITIAL_OPTION_COUNT} from './FilterSection';

/** Every genre and stage, with a field that narrows them when there are many. */
export function FilterOptions(): ReactElement {
  const dispatch = useAppDispatch();
  const genreOptions = useDeferredValue(useAppSelector(selectGenreOptions));
  const stageOptions = useDeferredValue(useAppSelector(selectStageOptions));

  function toggleGenre(genre: string): void {
    dispatch(genreToggled(genre));
  }

  function toggleStage(stageId: string): void {
    dispatch(stageToggled(stageId));
  }

  const [query, setQuery] = useState('');
  const [fullHeight, setFullHeight] = useState(0);

  const isSearchable =
    Math.max(genreOptions.length, stageOptions.length) > INITIAL_OPTION_COUNT;
  const matchingGenres = searchOptions(genreOptions, query);
  const matchingStages = searchOptions(stageOptions, query);
  // The sheet is as tall as its content, and would otherwise move the field on every keystroke.
  const minHeight = query === '' ? 0 : fullHeight;
  return (
    <View
      onLayout={({nativeEvent}) => setFullHeight(nativeEvent.layout.height)}
      style={[styles.options, {minHeight}]}>
      {isSearchable && (
        <SearchField
          label={
            genreOptions.length > 0 ? 'Find a genre or stage' : 'Find a stage'
          }
          query={query}
          onChange={setQuery}
        />
      )}
      <FilterSection
        title="Genres"
        options={matchingGenres}
        onToggle={toggleGenre}
      />
      <FilterSection
        title="Stages"
        options={matchingStages}
        onToggle={toggleStage}
      />
      {matchingGenres.length + matchingStages.length === 0 && (
        <AppText variant="caption">{`Nothing matches “${query.trim()}”.`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.md},
});
