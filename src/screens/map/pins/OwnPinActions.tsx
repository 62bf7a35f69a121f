import type {ReactElement} from 'react';

import {isAtPin} from '../../../../domain/pins/pinReplies';
import type {MeetPin} from '../../../../domain/pins/schemas';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {useAppDispatch} from '../../../hooks/store';
import {useWalkTo} from '../../../hooks/useWalkTo';
import {
  removeOwnPin,
  sendPinAsText,
  startPinChange,
} from '../../../state/pins/thunks';
import {useTheme} from '../../../theme/useTheme';
import {WalkHereButton} from '../sheets/WalkHereButton';

interface OwnPinActionsProps {
  pin: MeetPin;
}

export function OwnPinActions({pin}: OwnPinActionsProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrow();
  const walk = useWalkTo(pin);
  const isUserAtPin = walk !== null && isAtPin(walk.distanceM);
  return (
    <>
      <ButtonRow>
        <Button
          icon={isNarrow ? undefined : 'pencil-outline'}
          label="Edit"
          variant="outlined"
          onPress={() => dispatch(startPinChange(pin, 'edit'))}
        />
        <Button
          icon={isNarrow ? undefined : 'cursor-move'}
          label="Move"
          variant="outlined"
          onPress={() => dispatch(startPinChange(pin, 'move'))}
        />
        <Button
          icon={isNarrow ? undefined : 'close'}
          label="Remove"
          variant="outlined"
          onPress={() => dispatch(removeOwnPin())}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          icon="message-text-outline"
          label="Send as text"
          variant={isUserAtPin ? 'filled' : 'tinted'}
          color={colors.meetPin}
          onPress={() => dispatch(sendPinAsText(pin))}
        />
        {!isUserAtPin && (
          <WalkHereButton
            point={pin}
            label="Your pin"
            target={{kind: 'ownPin'}}
          />
        )}
      </ButtonRow>
    </>
  );
}
