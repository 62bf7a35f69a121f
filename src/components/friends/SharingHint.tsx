import type {ReactElement} from 'react';

import {useAppSelector} from '../../hooks/store';
import {selectWillRequestEnableSharing} from '../../state/sharing/selectors';
import {IconCaption} from '../IconCaption';

interface SharingHintProps {
  /** What the button beside the hint does, as the subject of a sentence. */
  actionText?: string;
}

/** Shown beside a button that dispatches `enableSharingForFirstRequest`, while that has an effect. */
export function SharingHint({
  actionText = 'Adding a friend',
}: SharingHintProps): ReactElement | null {
  if (!useAppSelector(selectWillRequestEnableSharing)) {
    return null;
  }
  return (
    <IconCaption
      icon="map-marker-radius-outline"
      text={`${actionText} turns on location sharing.`}
    />
  );
}
