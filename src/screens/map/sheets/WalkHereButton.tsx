import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {useAppDispatch} from '../../../hooks/store';
import {type Directions, directionsStarted} from '../../../state/map/slice';

export function WalkHereButton({
  point,
  label,
  target,
}: Directions): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Button
      icon="walk"
      label="Walk here"
      onPress={() => dispatch(directionsStarted({point, label, target}))}
    />
  );
}
