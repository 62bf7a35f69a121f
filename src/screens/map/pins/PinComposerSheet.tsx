import type {ReactElement} from 'react';

import type {PinDraft} from '../../../../domain/pins/pinDraft';
import {describeAudience} from '../../../../domain/pins/pinText';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {IconCaption} from '../../../components/IconCaption';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectFriends} from '../../../state/friends/selectors';
import {
  selectDraftPeriod,
  selectIsReplacingPin,
} from '../../../state/pins/draftSelectors';
import {pinDraftEdited} from '../../../state/pins/slice';
import {discardPinDraft, submitPinDraft} from '../../../state/pins/thunks';
import {useTheme} from '../../../theme/useTheme';
import {MapSheet} from '../components/MapSheet';
import {usePointDescription} from '../usePointDescription';
import {MeetingTimePicker} from './MeetingTimePicker';
import {NoteField} from './NoteField';

interface PinComposerSheetProps {
  draft: PinDraft;
}

export function PinComposerSheet({draft}: PinComposerSheetProps): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {festival} = useFestivalPack();
  const friends = useAppSelector(selectFriends);
  const period = useAppSelector(selectDraftPeriod);
  const isReplacing = useAppSelector(selectIsReplacingPin);
  const description = usePointDescription(draft.point);

  const isNew = draft.mode === 'new';
  const title = isNew ? 'Drop Meet Here pin' : 'Edit your pin';
  const audience = describeAudience(
    festival,
    friends.map(({displayName}) => displayName),
    period.end,
  );
  const discardDraft = (): void => dispatch(discardPinDraft());
  const footer = (
    <Button
      icon={isNew ? 'flag' : 'check'}
      label={isNew ? 'Drop pin' : 'Save changes'}
      color={colors.meetPin}
      onPress={() => dispatch(submitPinDraft())}
    />
  );
  return (
    <MapSheet label={title} onClose={discardDraft} footer={footer}>
      <SheetHeader
        overline="Tap the map to adjust"
        overlineColor={colors.meetPin}
        title={title}
        subtitle={description}
        trailing={
          <IconButton
            icon="close"
            label="Cancel"
            variant="raised"
            onPress={discardDraft}
          />
        }
      />
      <NoteField
        note={draft.note}
        onChange={note => dispatch(pinDraftEdited({note}))}
      />
      <MeetingTimePicker
        meeting={draft.meeting}
        onChange={meeting => dispatch(pinDraftEdited({meeting}))}
      />
      <IconCaption
        icon="eye-outline"
        text={isReplacing ? `Replaces your current pin. ${audience}` : audience}
      />
    </MapSheet>
  );
}
