import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useAppDispatch, useAppSelector} from '../hooks/store';
import {selectIsFavourite} from '../state/favourites/selectors';
import {toggleFavourite} from '../state/favourites/thunks';
import {useTheme} from '../theme/useTheme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface FavouriteButtonProps {
  setId: string;
  artistName: string;
}

/** Place it beside a row's own pressable area, not inside it, so that screen readers reach both. */
export function FavouriteButton({
  setId,
  artistName,
}: FavouriteButtonProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => selectIsFavourite(state, setId));
  return (
    <Touchable
      role="checkbox"
      aria-label={`Star ${artistName}`}
      aria-checked={isFavourite}
      onPress={() => dispatch(toggleFavourite(setId))}
      style={styles.button}>
      <Icon
        name={isFavourite ? 'star' : 'star-outline'}
        size={26}
        color={isFavourite ? colors.favourite : colors.textMuted}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
