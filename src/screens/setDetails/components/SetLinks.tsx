import type {ReactElement} from 'react';

import type {LineupEntry} from '../../../../domain/festival/lineupEntry';
import {isOverOrCancelled} from '../../../../domain/lineup/setPhase';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useSetActions} from '../../../components/sets/useSetActions';
import {useSetPhase} from '../../../components/sets/useSetPhase';
import {useAppDispatch} from '../../../hooks/store';
import {startPinDraft} from '../../../state/pins/thunks';
import {useTheme} from '../../../theme/useTheme';

interface SetLinksProps {
  entry: LineupEntry;
}

export function SetLinks({
  entry: {set, artist, stage},
}: SetLinksProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {openLink} = useSetActions(set.id);
  const phase = useSetPhase(set);
  const hasLink = artist.streamingUrl !== null;
  const point = stage.centroid;
  return (
    <ButtonRow>
      <Button
        label={hasLink ? 'Listen' : 'No link'}
        icon={hasLink ? 'headphones' : 'headphones-off'}
        variant="outlined"
        isDisabled={!hasLink}
        onPress={openLink}
      />
      {point && !isOverOrCancelled(phase) && (
        <Button
          label="Meet here"
          icon="flag"
          variant="outlined"
          color={colors.meetPin}
          onPress={() => dispatch(startPinDraft({point, setId: set.id}))}
        />
      )}
    </ButtonRow>
  );
}
