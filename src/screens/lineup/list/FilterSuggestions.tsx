import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';

import type {SetFilters} from '../../../../domain/lineup/setFilters';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectFilterSuggestions} from '../../../state/lineup/listSelectors';
import {suggestionAccepted} from '../../../state/lineup/slice';

/** Offers the genre or the stage whose name the user typed into the search field. */
export function FilterSuggestions(): ReactElement | null {
  const dispatch = useAppDispatch();
  const suggestions = useAppSelector(selectFilterSuggestions);
  if (suggestions.length === 0) {
    return null;
  }

  function acceptSuggestion(filters: SetFilters): void {
    Keyboard.dismiss();
    dispatch(suggestionAccepted(filters));
  }

  return (
    <ChipRow overflow="wrap">
      {suggestions.map(({kind, label, filters}) => (
        <Chip
          key={kind + label}
          icon={kind === 'genre' ? 'music-note' : 'map-marker-outline'}
          label={kind === 'genre' ? `${label} sets` : `Sets at ${label}`}
          onPress={() => acceptSuggestion(filters)}
        />
      ))}
    </ChipRow>
  );
}
