import type {ReactElement} from 'react';

import type {LineupEntry} from '../../../../domain/festival/lineupEntry';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectIsFavourite} from '../../../state/favourites/selectors';
import {toggleFavourite} from '../../../state/favourites/thunks';
import {navigationRequested} from '../../../state/navigation/slice';
import {useTheme} from '../../../theme/useTheme';

interface SetFooterProps {
  entry: LineupEntry;
}

export function SetFooter({entry: {set, stage}}: SetFooterProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => selectIsFavourite(state, set.id));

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
      <Button
        label={isFavourite ? 'Starred' : 'Star set'}
        icon={isFavourite ? 'star' : 'star-outline'}
        // In the light theme `favourite` is too pale behind white text; `warning` is its darker shade.
        color={isFavourite ? colors.warning : colors.accent}
        onPress={() => dispatch(toggleFavourite(set.id))}
      />
    </ButtonRow>
  );
}
