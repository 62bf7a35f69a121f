import type {ReactElement} from 'react';

import type {LineupEntry} from '../../../../domain/festival/lineupEntry';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectIsFavourite} from '../../../state/favourites/selectors';
import {toggleFavourite} from '../../../state/favourites/thunks';
import {navigationRequested} from '../../../state/navigation/slice';
import {darkTheme} from '../../../theme/theme';
import {ThemeContext, useTheme} from '../../../theme/useTheme';

interface SetFooterProps {
  entry: LineupEntry;
}

export function SetFooter({entry: {set, stage}}: SetFooterProps): ReactElement {
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => selectIsFavourite(state, set.id));
  const buttonTheme = isFavourite ? darkTheme : theme;

  function showOnMap(): void {
    dispatch(
      navigationRequested({
        screen: 'Map',
        selection: {kind: 'stage', stageId: stage.id},
      }),
    );
  }

  return (
    <ButtonRow>
      <Button
        label="Show on map"
        icon="map-outline"
        variant="outlined"
        isDisabled={stage.centroid === null}
        onPress={showOnMap}
      />
      {/* Starred is ink on gold in both themes: white on the light theme's gold lacks contrast. */}
      <ThemeContext value={buttonTheme}>
        <Button
          label={isFavourite ? 'Starred' : 'Star set'}
          icon={isFavourite ? 'star' : 'star-outline'}
          color={buttonTheme.colors[isFavourite ? 'favourite' : 'accent']}
          onPress={() => dispatch(toggleFavourite(set.id))}
        />
      </ThemeContext>
    </ButtonRow>
  );
}
