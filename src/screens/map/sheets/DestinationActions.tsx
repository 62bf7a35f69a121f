import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useAppDispatch} from '../../../hooks/store';
import type {Directions} from '../../../state/map/slice';
import {startPinDraft} from '../../../state/pins/thunks';
import {WalkHereButton} from './WalkHereButton';

export function DestinationActions(directions: Directions): ReactElement {
  const dispatch = useAppDispatch();
  const {lat, lng} = directions.point;
  return (
    <ButtonRow>
      <Button
        icon="flag-outline"
        label="Meet here"
        variant="outlined"
        onPress={() => dispatch(startPinDraft({point: {lat, lng}}))}
      />
      <WalkHereButton {...directions} />
    </ButtonRow>
  );
}
