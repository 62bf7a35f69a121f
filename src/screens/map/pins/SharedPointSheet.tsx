import type {ReactElement} from 'react';

import type {MapTarget} from '../../../services/navigationTarget';
import {MapSheet} from '../components/MapSheet';
import {WalkHereButton} from '../sheets/WalkHereButton';
import {IconCaption} from '../../../components/IconCaption';
import {MeetingCard} from './MeetingCard';
import {PinHeader} from './PinHeader';

const LABEL = 'Shared pin';

interface SharedPointSheetProps {
  target: Extract<MapTarget, {kind: 'sharedPoint'}>;
}

export function SharedPointSheet({
  target,
}: SharedPointSheetProps): ReactElement {
  const {point, note, meetAt} = target;
  return (
    <MapSheet
      label={LABEL}
      footer={<WalkHereButton point={point} label={LABEL} target={target} />}>
      <PinHeader label={LABEL} note={note} />
      <MeetingCard point={point} meetAt={meetAt} />
      <IconCaption
        icon="link-variant"
        text="From a link, so it isn’t saved and won’t update."
      />
    </MapSheet>
  );
}
