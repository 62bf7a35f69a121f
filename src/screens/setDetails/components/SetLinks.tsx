import type {ReactElement} from 'react';

import type {LineupEntry} from '../../../../domain/festival/lineupEntry';
import {Button} from '../../../components/Button';
import {useSetActions} from '../../../components/sets/useSetActions';

interface SetLinksProps {
  entry: LineupEntry;
}

export function SetLinks({entry: {set, artist}}: SetLinksProps): ReactElement {
  const {openLink} = useSetActions(set.id);
  const hasLink = artist.streamingUrl !== null;
  return (
    <Button
      label={hasLink ? 'Listen' : 'No link'}
      icon={hasLink ? 'headphones' : 'headphones-off'}
      variant="outlined"
      isDisabled={!hasLink}
      onPress={openLink}
    />
  );
}
