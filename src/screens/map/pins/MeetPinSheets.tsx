import {type ReactElement, useDeferredValue} from 'react';

import {useAppSelector} from '../../../hooks/store';
import {selectPinDraft} from '../../../state/pins/slice';
import {useDeferredSelection} from '../useDeferredSelection';
import {FriendPinSheet} from './FriendPinSheet';
import {MovePinSheet} from './MovePinSheet';
import {OwnPinSheet} from './OwnPinSheet';
import {PinComposerSheet} from './PinComposerSheet';
import {SharedPointSheet} from './SharedPointSheet';

export function MeetPinSheets(): ReactElement | null {
  const draft = useDeferredValue(useAppSelector(selectPinDraft));
  const selection = useDeferredSelection();
  if (draft) {
    return draft.mode === 'move' ? (
      <MovePinSheet point={draft.point} />
    ) : (
      <PinComposerSheet draft={draft} />
    );
  }
  switch (selection?.kind) {
    case 'ownPin':
      return <OwnPinSheet />;
    case 'pin':
      return <FriendPinSheet ownerUid={selection.ownerUid} />;
    case 'sharedPoint':
      return <SharedPointSheet target={selection} />;
    default:
      return null;
  }
}
